from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.access import MemberView
from apps.assistant.models import LEARNING_SORT_FIELDS, Learning
from apps.assistant.queries import query_learnings
from apps.assistant.serializers import (
    ApproveLearningSerializer,
    CreateLearningSerializer,
    LearningCountsSerializer,
    LearningQuerySerializer,
    LearningSerializer,
)
from apps.assistant.services.learnings import (
    approve_learning,
    create_learning,
    reject_learning,
    reopen_learning,
)
from apps.core.pagination import serialize_page
from apps.core.schema import build_page_serializer
from apps.core.serializers import validate_input


class LearningListView(MemberView):
    @extend_schema(
        operation_id="listLearnings",
        parameters=[LearningQuerySerializer],
        responses=build_page_serializer(LearningSerializer),
    )
    def get(self, request: Request) -> Response:
        self.require_admin()
        query = validate_input(LearningQuerySerializer, request.query_params)
        learnings = query_learnings(self.studio_id)
        if status := query.pop("status", None):
            learnings = learnings.filter(status=status)
        return Response(
            serialize_page(LearningSerializer, learnings, sort_fields=LEARNING_SORT_FIELDS, **query)
        )

    @extend_schema(
        operation_id="createLearning", request=CreateLearningSerializer, responses={201: LearningSerializer}
    )
    def post(self, request: Request) -> Response:
        learning = create_learning(
            member=self.member, **validate_input(CreateLearningSerializer, request.data)
        )
        return Response(LearningSerializer(learning).data, status=201)


class LearningCountsView(MemberView):
    @extend_schema(operation_id="countLearnings", responses=LearningCountsSerializer)
    def get(self, request: Request) -> Response:
        self.require_admin()
        pending_count = Learning.for_studio(self.studio_id).filter(status=Learning.Status.PENDING).count()
        return Response(LearningCountsSerializer({"pending": pending_count}).data)


class ApproveLearningView(MemberView):
    @extend_schema(
        operation_id="approveLearning", request=ApproveLearningSerializer, responses=LearningSerializer
    )
    def post(self, request: Request, id: UUID) -> Response:
        self.require_admin()
        values = validate_input(ApproveLearningSerializer, request.data)
        return Response(
            LearningSerializer(approve_learning(reviewer=self.member, learning_id=id, **values)).data
        )


class RejectLearningView(MemberView):
    @extend_schema(operation_id="rejectLearning", request=None, responses=LearningSerializer)
    def post(self, request: Request, id: UUID) -> Response:
        self.require_admin()
        return Response(LearningSerializer(reject_learning(reviewer=self.member, learning_id=id)).data)


class ReopenLearningView(MemberView):
    @extend_schema(operation_id="reopenLearning", request=None, responses=LearningSerializer)
    def post(self, request: Request, id: UUID) -> Response:
        self.require_admin()
        return Response(LearningSerializer(reopen_learning(reviewer=self.member, learning_id=id)).data)
