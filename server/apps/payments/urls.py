from django.urls import path

from apps.payments import views

urlpatterns = [
    path("payments", views.PaymentListView.as_view()),
    path("payments/links", views.PaymentLinkView.as_view()),
    path("classes", views.ClassListView.as_view()),
    path("classes/<uuid:id>", views.ClassDetailView.as_view()),
]
