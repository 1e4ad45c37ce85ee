from dataclasses import dataclass

PASSWORD = "formlane-demo"


@dataclass(frozen=True)
class Login:
    display_name: str
    role_name: str

    @property
    def username(self) -> str:
        return self.display_name.split()[0].lower()

    @property
    def email(self) -> str:
        return f"{self.username}@example.com"


OWNER_LOGIN = Login("Maya Okafor", "Builder")
MEMBER_LOGINS = [
    Login("Priya Nair", "Participant"),
    Login("Jonas Berg", "Participant"),
    Login("Tom Weber", "Manager"),
    Login("Nadia Petrova", "Manager"),
    Login("Helen Costa", "Director"),
    Login("Omar Haddad", "Finance"),
    Login("Grace Lin", "HR"),
    Login("Kenji Mori", "IT"),
    Login("Ana Ruiz", "Facilities"),
    Login("Luca Moretti", "Technician"),
    Login("Ingrid Holm", "Safety officer"),
    Login("Victor Adams", "Viewer"),
]


def format_logins() -> str:
    lines = [f"  {login.role_name:<15}{login.email}" for login in [OWNER_LOGIN, *MEMBER_LOGINS]]
    return "\n".join([f"Test logins, all with the password {PASSWORD}", *lines])
