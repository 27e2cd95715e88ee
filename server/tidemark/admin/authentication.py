"""Signs maintainers in with an emailed code."""

import hmac

from fastapi.concurrency import run_in_threadpool
from sqladmin.authentication import AuthenticationBackend
from sqladmin.templating import Jinja2Templates
from starlette.requests import Request
from starlette.responses import Response

from tidemark.auth.codes import normalize_email, send_code, verify_code
from tidemark.errors import ApiError
from tidemark.settings import Settings

SESSION_LIFETIME_SECONDS = 8 * 60 * 60

INVALID_EMAIL_MESSAGE = "Enter an email address, such as name@example.com."
INVALID_CODE_MESSAGE = "That code is wrong or has expired. Check it, or ask for a new one."
MESSAGES_BY_STATUS = {
    400: INVALID_CODE_MESSAGE,
    429: "Too many tries. Wait a while, then try again.",
    503: "The code could not be sent. Check the server's mail settings, then try again.",
}


class MaintainerAuthentication(AuthenticationBackend):
    """The sign-in page answers alike whether or not an address is a maintainer's."""

    templates: Jinja2Templates

    def __init__(self, settings: Settings) -> None:
        # A derived key keeps cookie signatures apart from bearer tokens and code hashes.
        key = hmac.new(settings.secret.get_secret_value().encode(), b"admin session", "sha256")
        super().__init__(
            key.hexdigest(),
            session_cookie="tidemark_admin",
            path="/admin",
            max_age=SESSION_LIFETIME_SECONDS,
            # SQLAdmin has no CSRF tokens; this keeps the cookie out of other sites' requests.
            same_site="strict",
            https_only=settings.admin_requires_https,
        )
        self.settings = settings

    def is_maintainer(self, email: str | None) -> bool:
        return email in {normalize_email(address) for address in self.settings.maintainer_emails}

    async def authenticate(self, request: Request) -> bool:
        return self.is_maintainer(request.session.get("email"))

    async def login(self, request: Request) -> Response | bool:
        form = await request.form(max_files=0, max_fields=5)
        try:
            email = normalize_email(str(form.get("email", "")))
        except ValueError:
            return await self.render_form(request, "", INVALID_EMAIL_MESSAGE)

        if "code" not in form:
            return await self.request_code(request, email)
        try:
            code = "".join(str(form["code"]).split())
            await run_in_threadpool(verify_code, request, email, code, "admin")
        except ApiError as error:
            return await self.render_form(request, email, MESSAGES_BY_STATUS[error.status_code])
        request.session["email"] = email
        return True

    async def logout(self, request: Request) -> bool:
        request.session.clear()
        return True

    async def request_code(self, request: Request, email: str) -> Response:
        try:
            if self.is_maintainer(email):
                await send_code(request, email, "admin")
        except ApiError as error:
            message = MESSAGES_BY_STATUS.get(error.status_code, error.detail)
            return await self.render_form(request, "", message)
        return await self.render_form(request, email)

    async def render_form(self, request: Request, email: str, error: str = "") -> Response:
        """Ask for the code of `email`, or for an address if `email` is empty."""
        context = {"email": email, "error": error}
        return await self.templates.TemplateResponse(
            request, "sqladmin/login.html", context, status_code=400 if error else 200
        )
