openapi: 3.0.3
info:
  title: Foyer API
  version: 1.0.0
paths:
  /auth/code/request:
    post:
      operationId: requestCode
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SendCodeRequest'
        required: true
      responses:
        '204':
          description: No response body
        default:
          description: An error, identified by `code`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/code/verify:
    post:
      operationId: verifyCode
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerifyCodeRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        default:
          description: An error, identified by `code`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/sign-out:
    post:
      operationId: signOut
      description: Base class of the views that act for a signed-in member, inside
        that member's studio.
      tags:
      - auth
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        default:
          description: An error, identified by `code`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/studio:
    post:
      operationId: switchStudio
      description: Base class of the views that act for a signed-in member, inside
        that member's studio.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SwitchStudioRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        default:
          description: An error, identified by `code`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /conversations:
    get:
      operationId: listConversations
      description: Base class of the views that act for a signed-in member, inside
        that member's studio.
      parameters:
      - in: query
        name: archived
        schema:
          type: boolean
          default: false
      - in: query
        name: cursor
        schema:
          type: string
          default: ''
      - in: query
        name: filter
        schema:
          enum:
          - all
          - mine
          - unassigned
          - needs_attention
          type: string
          x-spec-enum-id: 7ca040c0986131c3
          default: all
          minLength: 1
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 100
          minimum: 1
          default: 30
      - in: query
        name: tagId
        schema:
          type: string
          format: uuid
      tags:
      - conversations
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ConversationPage'
          description: ''
        default:
          description: An error, identified by `code`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /conversations/{id}:
    get:
      operationId: getConversation
      description: Base class of the views that act for a signed-in member, inside
        that member's studio.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - conversations
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Conversation'
          description: ''
        default:
          description: An error, identified by `code`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: updateConversation
      description: Base class of the views that act for a signed-in member, inside
        that member's studio.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - conversations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUpdateConversationRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Conversation'
          description: ''
        default:
          description: An error, identified by `code`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /conversations/{id}/messages:
    get:
      operationId: listMessages
      description: 'Without `after`: a page, newest first. With `after`: everything
        that changed since that message.'
      parameters:
      - in: query
        name: after
        schema:
          type: string
          format: uuid
      - in: query
        name: cursor
        schema:
          type: string
          default: ''
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 100
          minimum: 1
          default: 50
      tags:
      - conversations
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MessagePage'
          description: ''
        default:
          description: An error, identified by `code`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: sendMessage
      description: Base class of the views that act for a signed-in member, inside
        that member's studio.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - conversations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SendMessageRequest'
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
          description: ''
        default:
          description: An error, identified by `code`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /conversations/bulk:
    post:
      operationId: updateConversations
      description: Base class of the views that act for a signed-in member, inside
        that member's studio.
      tags:
      - conversations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BulkUpdateRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ConversationPage'
          description: ''
        default:
          description: An error, identified by `code`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /conversations/changes:
    get:
      operationId: listConversationChanges
      description: Base class of the views that act for a signed-in member, inside
        that member's studio.
      parameters:
      - in: query
        name: afterSequence
        schema:
          type: integer
          maximum: 9007199254740992
          minimum: 0
          format: int64
        required: true
      tags:
      - conversations
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ConversationChanges'
          description: ''
        default:
          description: An error, identified by `code`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /conversations/counts:
    get:
      operationId: countConversations
      description: Base class of the views that act for a signed-in member, inside
        that member's studio.
      tags:
      - conversations
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ConversationCounts'
          description: ''
        default:
          description: An error, identified by `code`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /health:
    get:
      operationId: getHealth
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        default:
          description: An error, identified by `code`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me:
    get:
      operationId: getMe
      description: Base class of the views that act for a signed-in member, inside
        that member's studio.
      tags:
      - me
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: ''
        default:
          description: An error, identified by `code`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /members:
    get:
      operationId: listMembers
      description: Removed members are included, because their messages and notes
        still show their names.
      tags:
      - members
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MemberPage'
          description: ''
        default:
          description: An error, identified by `code`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /messages/{id}/retry:
    post:
      operationId: retryMessage
      description: Base class of the views that act for a signed-in member, inside
        that member's studio.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - messages
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
          description: ''
        default:
          description: An error, identified by `code`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /tags:
    get:
      operationId: listTags
      description: Base class of the views that act for a signed-in member, inside
        that member's studio.
      tags:
      - tags
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TagPage'
          description: ''
        default:
          description: An error, identified by `code`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /webhooks/gateway:
    post:
      operationId: receiveGatewayEvent
      description: Answers 204 after commit, and to an unknown `type`.
      parameters:
      - in: header
        name: webhook-id
        schema:
          type: string
        required: true
      - in: header
        name: webhook-signature
        schema:
          type: string
        required: true
      - in: header
        name: webhook-timestamp
        schema:
          type: string
        required: true
      tags:
      - webhooks
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GatewayEventRequest'
      responses:
        '204':
          description: No response body
        default:
          description: An error, identified by `code`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
components:
  schemas:
    AutomatedMessageRequest:
      type: object
      properties:
        studioId:
          type: string
          format: uuid
        externalId:
          type: string
          minLength: 1
          maxLength: 500
        body:
          type: string
          nullable: true
          default: ''
        sentAt:
          type: string
          format: date-time
        recipientPhone:
          type: string
          minLength: 1
      required:
      - externalId
      - recipientPhone
      - sentAt
      - studioId
    BulkUpdateRequest:
      type: object
      properties:
        assigneeId:
          type: string
          format: uuid
          nullable: true
        pinned:
          type: boolean
        archived:
          type: boolean
        addTagIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 200
        removeTagIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 200
        readVersion:
          type: integer
          maximum: 9007199254740992
          minimum: 0
          format: int64
          description: The version that the member saw. Inbound messages after it
            stay unread.
        markUnread:
          type: boolean
        markHandled:
          type: boolean
        ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 200
          minItems: 1
      required:
      - ids
    Conversation:
      type: object
      properties:
        id:
          type: string
          format: uuid
        version:
          type: integer
        contactId:
          type: string
          format: uuid
        contactName:
          type: string
        contactPhone:
          type: string
        assigneeId:
          type: string
          format: uuid
          nullable: true
        tagIds:
          type: array
          items:
            type: string
            format: uuid
        pinned:
          type: boolean
        archived:
          type: boolean
        needsAttention:
          type: boolean
        attentionReason:
          enum:
          - assistant_paused
          - assistant_escalated
          - payment_failed
          - null
          type: string
          x-spec-enum-id: 1c4d5f4161604dc5
          nullable: true
        unreadCount:
          type: integer
        lastMessage:
          allOf:
          - $ref: '#/components/schemas/LastMessage'
          nullable: true
        lastMessageAt:
          type: string
          format: date-time
        lastInboundAt:
          type: string
          format: date-time
          nullable: true
        assistantPausedUntil:
          type: string
          format: date-time
          nullable: true
        handledByAssistantOnly:
          type: boolean
      required:
      - archived
      - assigneeId
      - assistantPausedUntil
      - attentionReason
      - contactId
      - contactName
      - contactPhone
      - handledByAssistantOnly
      - id
      - lastInboundAt
      - lastMessage
      - lastMessageAt
      - needsAttention
      - pinned
      - tagIds
      - unreadCount
      - version
    ConversationChanges:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Conversation'
        tombstones:
          type: array
          items:
            $ref: '#/components/schemas/Tombstone'
        sequence:
          type: integer
      required:
      - results
      - sequence
      - tombstones
    ConversationCounts:
      type: object
      properties:
        all:
          type: integer
        mine:
          type: integer
        unassigned:
          type: integer
        needsAttention:
          type: integer
        unread:
          type: integer
      required:
      - all
      - mine
      - needsAttention
      - unassigned
      - unread
    ConversationPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Conversation'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    Error:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
      required:
      - code
      - message
    GatewayEventRequest:
      oneOf:
      - $ref: '#/components/schemas/MessageReceivedEventRequest'
      - $ref: '#/components/schemas/MessageAutomatedEventRequest'
      - $ref: '#/components/schemas/MessageStatusEventRequest'
    Health:
      type: object
      properties:
        status:
          enum:
          - ok
          type: string
          x-spec-enum-id: 1a8344f4f44a3351
      required:
      - status
    LastMessage:
      type: object
      properties:
        id:
          type: string
          format: uuid
        senderType:
          enum:
          - contact
          - assistant
          - member
          - automation
          type: string
          x-spec-enum-id: 8fab1b8fbd3bea5f
        senderMemberId:
          type: string
          format: uuid
          nullable: true
        kind:
          enum:
          - text
          - image
          - video
          - audio
          - document
          - template
          - payment_link
          - unsupported
          type: string
          x-spec-enum-id: 7df08b2299efe7ed
        status:
          enum:
          - queued
          - sent
          - delivered
          - read
          - failed
          type: string
          x-spec-enum-id: 757aa567e472748d
        preview:
          type: string
          readOnly: true
      required:
      - id
      - kind
      - preview
      - senderMemberId
      - senderType
      - status
    Me:
      type: object
      properties:
        member:
          $ref: '#/components/schemas/Member'
        studio:
          $ref: '#/components/schemas/Studio'
        memberships:
          type: array
          items:
            $ref: '#/components/schemas/Membership'
        sequence:
          type: integer
        serverTime:
          type: string
          format: date-time
      required:
      - member
      - memberships
      - sequence
      - serverTime
      - studio
    Media:
      type: object
      properties:
        id:
          type: string
          format: uuid
        mimeType:
          type: string
        fileName:
          type: string
        sizeBytes:
          type: integer
      required:
      - fileName
      - id
      - mimeType
      - sizeBytes
    Member:
      type: object
      properties:
        id:
          type: string
          format: uuid
        studioId:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        name:
          type: string
        email:
          type: string
        role:
          enum:
          - admin
          - agent
          type: string
          x-spec-enum-id: 5e8200374ab0ca25
        status:
          enum:
          - invited
          - active
          - removed
          type: string
          x-spec-enum-id: c6276b47b99047c9
      required:
      - email
      - id
      - name
      - role
      - status
      - studioId
      - userId
    MemberPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Member'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    Membership:
      type: object
      properties:
        memberId:
          type: string
          format: uuid
        studioId:
          type: string
          format: uuid
        studioName:
          type: string
        role:
          enum:
          - admin
          - agent
          type: string
          x-spec-enum-id: 5e8200374ab0ca25
      required:
      - memberId
      - role
      - studioId
      - studioName
    Message:
      type: object
      properties:
        id:
          type: string
          format: uuid
        senderType:
          enum:
          - contact
          - assistant
          - member
          - automation
          type: string
          x-spec-enum-id: 8fab1b8fbd3bea5f
        senderMemberId:
          type: string
          format: uuid
          nullable: true
        kind:
          enum:
          - text
          - image
          - video
          - audio
          - document
          - template
          - payment_link
          - unsupported
          type: string
          x-spec-enum-id: 7df08b2299efe7ed
        status:
          enum:
          - queued
          - sent
          - delivered
          - read
          - failed
          type: string
          x-spec-enum-id: 757aa567e472748d
        conversationId:
          type: string
          format: uuid
        version:
          type: integer
        createdSequence:
          type: integer
        direction:
          enum:
          - in
          - out
          type: string
          x-spec-enum-id: e5ae62c3f7783fbb
        originalKind:
          type: string
        body:
          type: string
        mediaUrl:
          type: string
          nullable: true
          readOnly: true
        media:
          allOf:
          - $ref: '#/components/schemas/Media'
          nullable: true
        payment:
          allOf:
          - $ref: '#/components/schemas/MessagePayment'
          nullable: true
        externalId:
          type: string
        errorCode:
          type: string
          nullable: true
        errorText:
          type: string
          nullable: true
        createdAt:
          type: string
          format: date-time
      required:
      - body
      - conversationId
      - createdAt
      - createdSequence
      - direction
      - errorCode
      - errorText
      - externalId
      - id
      - kind
      - media
      - mediaUrl
      - originalKind
      - payment
      - senderMemberId
      - senderType
      - status
      - version
    MessageAutomatedEventRequest:
      type: object
      properties:
        type:
          enum:
          - message.automated
          type: string
          x-spec-enum-id: cdd85a5ca127a941
        data:
          $ref: '#/components/schemas/AutomatedMessageRequest'
      required:
      - data
      - type
    MessagePage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Message'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    MessagePayment:
      type: object
      description: The part of a payment that its message shows.
      properties:
        id:
          type: string
          format: uuid
        amountMinor:
          type: integer
        currency:
          type: string
        description:
          type: string
        status:
          enum:
          - link_sent
          - paid
          - expired
          - refunded
          type: string
          x-spec-enum-id: 03e17faf56810502
        url:
          type: string
      required:
      - amountMinor
      - currency
      - description
      - id
      - status
      - url
    MessageReceivedEventRequest:
      type: object
      properties:
        type:
          enum:
          - message.received
          type: string
          x-spec-enum-id: 4e7532acc5116095
        data:
          $ref: '#/components/schemas/ReceivedMessageRequest'
      required:
      - data
      - type
    MessageStatusEventRequest:
      type: object
      properties:
        type:
          enum:
          - message.status
          type: string
          x-spec-enum-id: 68ab2d8be277b992
        data:
          $ref: '#/components/schemas/MessageStatusRequest'
      required:
      - data
      - type
    MessageStatusRequest:
      type: object
      properties:
        studioId:
          type: string
          format: uuid
        messageId:
          type: string
          format: uuid
        externalId:
          type: string
          nullable: true
          default: ''
        status:
          enum:
          - queued
          - sent
          - delivered
          - read
          - failed
          type: string
          x-spec-enum-id: 757aa567e472748d
        errorCode:
          type: string
          nullable: true
          default: ''
        errorText:
          type: string
          nullable: true
          default: ''
      required:
      - messageId
      - status
      - studioId
    PatchedUpdateConversationRequest:
      type: object
      properties:
        assigneeId:
          type: string
          format: uuid
          nullable: true
        pinned:
          type: boolean
        archived:
          type: boolean
        addTagIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 200
        removeTagIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 200
        readVersion:
          type: integer
          maximum: 9007199254740992
          minimum: 0
          format: int64
          description: The version that the member saw. Inbound messages after it
            stay unread.
        markUnread:
          type: boolean
        markHandled:
          type: boolean
    ReceivedMessageRequest:
      type: object
      properties:
        studioId:
          type: string
          format: uuid
        externalId:
          type: string
          minLength: 1
          maxLength: 500
        body:
          type: string
          nullable: true
          default: ''
        sentAt:
          type: string
          format: date-time
        senderPhone:
          type: string
          minLength: 1
        profileName:
          type: string
          nullable: true
          default: ''
        kind:
          type: string
          nullable: true
          default: ''
        media:
          nullable: true
      required:
      - externalId
      - senderPhone
      - sentAt
      - studioId
    SendCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    SendMessageRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: A repeated id returns the same message.
        kind:
          enum:
          - text
          - image
          - video
          - document
          - template
          type: string
          x-spec-enum-id: cf77e23540a9f84b
          default: text
        body:
          type: string
          default: ''
        mediaId:
          type: string
          format: uuid
        templateId:
          type: string
          format: uuid
        variables:
          type: array
          items:
            type: string
            minLength: 1
          maxItems: 50
    Session:
      type: object
      properties:
        token:
          type: string
        memberships:
          type: array
          items:
            $ref: '#/components/schemas/Membership'
      required:
      - memberships
      - token
    Studio:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        currency:
          type: string
        currencyDigits:
          type: integer
          readOnly: true
        timezone:
          type: string
        assistantEnabled:
          type: boolean
      required:
      - assistantEnabled
      - currency
      - currencyDigits
      - id
      - name
      - timezone
    SwitchStudioRequest:
      type: object
      properties:
        studioId:
          type: string
          format: uuid
      required:
      - studioId
    Tag:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        color:
          enum:
          - cyan
          - violet
          - green
          - yellow
          - orange
          - red
          - grey
          type: string
          x-spec-enum-id: d027a01a706d79a8
        createdBy:
          type: string
          format: uuid
          nullable: true
      required:
      - color
      - createdBy
      - id
      - name
    TagPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Tag'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    Tombstone:
      type: object
      properties:
        id:
          type: string
          format: uuid
        version:
          type: integer
      required:
      - id
      - version
    VerifyCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          maxLength: 32
      required:
      - code
      - email
  securitySchemes:
    bearerToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
