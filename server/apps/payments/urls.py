from django.urls import path

from apps.payments.views import classes, payments

urlpatterns = [
    path("payments", payments.PaymentListView.as_view()),
    path("payments/links", payments.PaymentLinkView.as_view()),
    path("classes", classes.ClassListView.as_view()),
    path("classes/<uuid:id>", classes.ClassDetailView.as_view()),
]
