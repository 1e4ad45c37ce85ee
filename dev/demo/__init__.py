"""The demo workspace that `npm run dev` loads, through the HTTP API, into an empty database."""
