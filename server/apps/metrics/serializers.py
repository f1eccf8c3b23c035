from rest_framework import serializers


class DailySalesSerializer(serializers.Serializer):
    date = serializers.DateField(help_text="A calendar day in the studio's time zone.")
    amountMinor = serializers.IntegerField(source="amount_minor")


class HomeMetricsSerializer(serializers.Serializer):
    currency = serializers.CharField()
    assistantSalesMinor = serializers.IntegerField(source="assistant_sales_minor")
    dailySales = DailySalesSerializer(source="daily_sales", many=True)
    chatsHandled = serializers.IntegerField(source="chats_handled")
    newLeads = serializers.IntegerField(source="new_leads")
