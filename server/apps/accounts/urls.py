from django.urls import path

from apps.accounts.views import authorization, identity, members, pages, sessions

urlpatterns = [
    path("auth/code/request", sessions.CodeRequestView.as_view()),
    path("auth/code/verify", sessions.CodeVerificationView.as_view()),
    path("auth/link", pages.show_link_page),
    path("auth/providers", identity.ProviderListView.as_view()),
    path("auth/providers/token", identity.CodeRedemptionView.as_view()),
    path("auth/providers/<slug:provider_id>/authorize", authorization.start_authorization),
    path("auth/providers/<slug:provider_id>/callback", authorization.complete_authorization),
    path("auth/studio", sessions.StudioSwitchView.as_view()),
    path("auth/sign-out", sessions.SignOutView.as_view()),
    path("me", members.MeView.as_view()),
    path("members", members.MemberListView.as_view()),
    path("members/<uuid:member_id>", members.MemberDetailView.as_view()),
    path("members/<uuid:member_id>/resend-invitation", members.InvitationResendView.as_view()),
]
