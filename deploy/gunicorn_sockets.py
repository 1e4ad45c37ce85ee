"""gunicorn settings of the Socket.IO process. Command-line options override them."""

wsgi_app = "formlane.production.sockets:app"
bind = "127.0.0.1:8010"
# With threads, each idle connection would occupy one.
worker_class = "gevent"
worker_connections = 5000
# Connections never finish by themselves, and devices reconnect.
graceful_timeout = 1
control_socket_disable = True
