"""What the invitation, the invite page and the reset mail say."""

from datetime import timedelta

from cartera.mail.rendering import Content, Link, Mail, Translator, render_html, render_mail
from cartera.settings import Settings
from cartera.teams.schemas import Member, OwnedTeam


def split_code(code: str) -> str:
    """Show `code` in two halves. Both kinds of code ignore spaces when they are entered."""
    middle = len(code) // 2
    return f"{code[:middle]} {code[middle:]}"


def compose_invitation_mail(
    settings: Settings, team: OwnedTeam, sender: Member, *, recipient: str, locale: str
) -> Mail:
    translate = Translator(locale)
    # Mail and chat apps link only http(s) addresses, so the page there opens the app.
    url = f"{settings.public_url.rstrip('/')}/join/{team.invite_code}"
    content = Content(
        language=translate.language,
        title=translate("invitation.title", team=team.name),
        introduction=translate("invitation.introduction", sender=sender.name, email=sender.email),
        code=split_code(team.invite_code),
        link=Link(translate("invitation.link"), url),
        footer=translate("invitation.footer"),
    )
    return render_mail(content, recipient=recipient)


def compose_invite_page(invite_code: str, *, locales: list[str]) -> str:
    translate = Translator(*locales)
    content = Content(
        language=translate.language,
        title=translate("invitePage.title"),
        introduction=translate("invitePage.introduction"),
        code=split_code(invite_code),
        link=Link(translate("invitePage.link"), f"cartera://invite?code={invite_code}"),
        footer=translate("invitePage.footer"),
    )
    return render_html(content)


def compose_reset_mail(member: Member, *, code: str, lifetime: timedelta) -> Mail:
    translate = Translator(member.locale)
    content = Content(
        language=translate.language,
        title=translate("reset.title"),
        introduction=translate("reset.introduction", minutes=lifetime // timedelta(minutes=1)),
        code=split_code(code),
        footer=translate("reset.footer"),
    )
    return render_mail(content, recipient=member.email)
