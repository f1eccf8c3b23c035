from django.urls import path

from apps.accounts.views import members, sessions

urlpatterns = [
    path("auth/code/request", sessions.CodeRequestView.as_view()),
    path("auth/code/verify", sessions.CodeVerificationView.as_view()),
    path("auth/studio", sessions.StudioSwitchView.as_view()),
    path("auth/sign-out", sessions.SignOutView.as_view()),
    path("me", members.MeView.as_view()),
    path("members", members.MemberListView.as_view()),
]
