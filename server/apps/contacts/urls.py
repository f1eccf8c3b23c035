from django.urls import path

from apps.contacts.views import contacts, leads

urlpatterns = [
    path("contacts", contacts.ContactListView.as_view()),
    path("contacts/phone-lookup", contacts.PhoneLookupView.as_view()),
    path("contacts/<uuid:id>", contacts.ContactView.as_view()),
    path("leads", leads.LeadListView.as_view()),
    path("leads/counts", leads.LeadCountsView.as_view()),
    path("leads/<uuid:id>", leads.LeadView.as_view()),
]
