class RecordingMailer:
    def __init__(self):
        self.sent_emails = []

    def send_email(self, email):
        self.sent_emails.append(email)
