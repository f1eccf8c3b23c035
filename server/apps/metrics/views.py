from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.access import MemberView
from apps.metrics.queries import compute_home_metrics
from apps.metrics.serializers import HomeMetricsSerializer


class HomeMetricsView(MemberView):
    @extend_schema(operation_id="getHomeMetrics", responses=HomeMetricsSerializer)
    def get(self, request: Request) -> Response:
        """The totals of the last 168 hours."""
        return Response(HomeMetricsSerializer(compute_home_metrics(self.member.studio)).data)
