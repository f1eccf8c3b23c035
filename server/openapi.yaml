openapi: 3.0.3
info:
  title: Foyer API
  version: 1.2.0
paths:
  /assistant/settings:
    put:
      operationId: updateAssistantSettings
      description: Base class of the views that act for a signed-in member, inside
        that member's studio.
      tags:
      - assistant
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AssistantSettingsRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AssistantSettings'
          description: ''
        default:
          description: An error, identified by `code`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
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
  /auth/providers:
    get:
      operationId: listIdentityProviders
      tags:
      - auth
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IdentityProviderPage'
          description: ''
        default:
          description: An error, identified by `code`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/providers/token:
    post:
      operationId: redeemAuthorizationCode
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RedeemAuthorizationCodeRequest'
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
  /classes:
    get:
      operationId: listClasses
      description: The whole catalogue, cheapest first.
      tags:
      - classes
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClassOfferPage'
          description: ''
        default:
          description: An error, identified by `code`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createClass
      description: Base class of the views that act for a signed-in member, inside
        that member's studio.
      tags:
      - classes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateClassOfferRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClassOffer'
          description: ''
        default:
          description: An error, identified by `code`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /classes/{id}:
    patch:
      operationId: updateClass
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
      - classes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedClassOfferChangesRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClassOffer'
          description: ''
        default:
          description: An error, identified by `code`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteClass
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
      - classes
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
  /contacts:
    get:
      operationId: listContacts
      description: Sorted by name, or newest first when `search` is given.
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
        name: limit
        schema:
          type: integer
          maximum: 100
          minimum: 1
          default: 30
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 254
      tags:
      - contacts
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ContactSummaryPage'
          description: ''
        default:
          description: An error, identified by `code`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createContact
      description: Base class of the views that act for a signed-in member, inside
        that member's studio.
      tags:
      - contacts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateContactRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Contact'
          description: ''
        default:
          description: An error, identified by `code`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /contacts/{id}:
    get:
      operationId: getContact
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
      - contacts
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Contact'
          description: ''
        default:
          description: An error, identified by `code`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: updateContact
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
      - contacts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUpdateContactRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Contact'
          description: ''
        default:
          description: An error, identified by `code`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteContact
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
      - contacts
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
  /contacts/phone-lookup:
    get:
      operationId: lookUpPhone
      description: How a typed number would be stored, and the contact that already
        has it.
      parameters:
      - in: query
        name: phone
        schema:
          type: string
          minLength: 1
          maxLength: 40
        required: true
      tags:
      - contacts
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PhoneLookup'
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
  /conversations/{id}/ask-assistant:
    post:
      operationId: askAssistant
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
              $ref: '#/components/schemas/AskAssistantRequest'
      security:
      - bearerToken: []
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AssistantAttempt'
          description: ''
        default:
          description: An error, identified by `code`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /conversations/{id}/assistant-activity:
    get:
      operationId: getAssistantActivity
      description: The latest request that a member made or that the assistant escalated.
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
                $ref: '#/components/schemas/AssistantActivity'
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
  /conversations/{id}/notes:
    get:
      operationId: listNotes
      description: The conversation's notes, newest first.
      parameters:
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
          default: 30
      tags:
      - conversations
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotePage'
          description: ''
        default:
          description: An error, identified by `code`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createNote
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
              $ref: '#/components/schemas/CreateNoteRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Note'
          description: ''
        default:
          description: An error, identified by `code`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /conversations/{id}/pause:
    post:
      operationId: pauseAssistant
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
              $ref: '#/components/schemas/PauseAssistantRequest'
        required: true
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
  /conversations/{id}/resume:
    post:
      operationId: resumeAssistant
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
  /devices:
    post:
      operationId: registerDevice
      description: Base class of the views that act for a signed-in member, inside
        that member's studio.
      tags:
      - devices
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeviceRequest'
        required: true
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
    delete:
      operationId: unregisterDevice
      description: Base class of the views that act for a signed-in member, inside
        that member's studio.
      tags:
      - devices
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
  /health:
    get:
      operationId: getHealth
      description: Answers 503 while PostgreSQL or Redis is unavailable.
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
  /home/metrics:
    get:
      operationId: getHomeMetrics
      description: The totals of the last 168 hours.
      tags:
      - home
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HomeMetrics'
          description: ''
        default:
          description: An error, identified by `code`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /leads:
    get:
      operationId: listLeads
      description: The most recently moved first, or the newest first when `stage`
        is absent.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          default: ''
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 100
          minimum: 1
          default: 30
      - in: query
        name: stage
        schema:
          enum:
          - new
          - contacted
          - trial_booked
          - converted
          - lost
          - ''
          type: string
          x-spec-enum-id: ff0fbb3c73ff08c7
          default: ''
      tags:
      - leads
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LeadPage'
          description: ''
        default:
          description: An error, identified by `code`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /leads/{id}:
    patch:
      operationId: moveLead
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
      - leads
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedMoveLeadRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Lead'
          description: ''
        default:
          description: An error, identified by `code`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /leads/counts:
    get:
      operationId: countLeads
      description: Base class of the views that act for a signed-in member, inside
        that member's studio.
      tags:
      - leads
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LeadCounts'
          description: ''
        default:
          description: An error, identified by `code`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /learnings:
    get:
      operationId: listLearnings
      description: Base class of the views that act for a signed-in member, inside
        that member's studio.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          default: ''
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 100
          minimum: 1
          default: 30
      - in: query
        name: status
        schema:
          enum:
          - pending
          - approved
          - rejected
          type: string
          x-spec-enum-id: e9436f319d54eebe
          minLength: 1
      tags:
      - learnings
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LearningPage'
          description: ''
        default:
          description: An error, identified by `code`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createLearning
      description: Base class of the views that act for a signed-in member, inside
        that member's studio.
      tags:
      - learnings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateLearningRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Learning'
          description: ''
        default:
          description: An error, identified by `code`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /learnings/{id}/approve:
    post:
      operationId: approveLearning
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
      - learnings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ApproveLearningRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Learning'
          description: ''
        default:
          description: An error, identified by `code`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /learnings/{id}/reject:
    post:
      operationId: rejectLearning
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
      - learnings
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Learning'
          description: ''
        default:
          description: An error, identified by `code`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /learnings/{id}/reopen:
    post:
      operationId: reopenLearning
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
      - learnings
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Learning'
          description: ''
        default:
          description: An error, identified by `code`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /learnings/counts:
    get:
      operationId: countLearnings
      description: Base class of the views that act for a signed-in member, inside
        that member's studio.
      tags:
      - learnings
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LearningCounts'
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
    patch:
      operationId: updateMe
      description: Base class of the views that act for a signed-in member, inside
        that member's studio.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUpdateMeRequest'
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
  /media:
    post:
      operationId: uploadMedia
      description: Store an image of up to 5 MB, a video of up to 16 MB or a document
        of up to 100 MB.
      tags:
      - media
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/UploadRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Media'
          description: ''
        default:
          description: An error, identified by `code`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /media/{id}:
    get:
      operationId: getMedia
      description: Return the media with URLs that are valid for at least an hour.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - media
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Media'
          description: ''
        default:
          description: An error, identified by `code`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /media/{id}/file:
    get:
      operationId: getMediaFile
      description: The signature authorizes the request. One byte range may be requested.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: signature
        schema:
          type: string
          minLength: 1
        required: true
      tags:
      - media
      responses:
        '200':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: ''
        '206':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: An error, identified by `code`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /media/{id}/retry:
    post:
      operationId: retryMediaDownload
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
      - media
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Media'
          description: ''
        default:
          description: An error, identified by `code`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /media/{id}/thumbnail:
    get:
      operationId: getMediaThumbnail
      description: The signature authorizes the request. One byte range may be requested.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: signature
        schema:
          type: string
          minLength: 1
        required: true
      tags:
      - media
      responses:
        '200':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: ''
        '206':
          content:
            '*/*':
              schema:
                type: string
                format: binary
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
    post:
      operationId: inviteMember
      description: The invitation is valid even when `emailSent` is false.
      tags:
      - members
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InviteMemberRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Invitation'
          description: ''
        default:
          description: An error, identified by `code`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /members/{member_id}:
    patch:
      operationId: changeMemberRole
      description: Base class of the views that act for a signed-in member, inside
        that member's studio.
      parameters:
      - in: path
        name: member_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - members
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedChangeRoleRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
          description: ''
        default:
          description: An error, identified by `code`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: removeMember
      description: Base class of the views that act for a signed-in member, inside
        that member's studio.
      parameters:
      - in: path
        name: member_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - members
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
  /members/{member_id}/resend-invitation:
    post:
      operationId: resendInvitation
      description: Base class of the views that act for a signed-in member, inside
        that member's studio.
      parameters:
      - in: path
        name: member_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - members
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
  /notes/{id}:
    delete:
      operationId: deleteNote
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
      - notes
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
  /payments:
    get:
      operationId: listPayments
      description: One contact's payments, newest first.
      parameters:
      - in: query
        name: contactId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: cursor
        schema:
          type: string
          default: ''
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 100
          minimum: 1
          default: 30
      tags:
      - payments
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaymentHistory'
          description: ''
        default:
          description: An error, identified by `code`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /payments/links:
    post:
      operationId: sendPaymentLink
      description: Creates the payment and sends its message, or does neither.
      tags:
      - payments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PaymentLinkRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Payment'
          description: ''
        default:
          description: An error, identified by `code`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /quick-replies:
    get:
      operationId: listQuickReplies
      description: Base class of the views that act for a signed-in member, inside
        that member's studio.
      tags:
      - quick-replies
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/QuickReplyPage'
          description: ''
        default:
          description: An error, identified by `code`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createQuickReply
      description: Base class of the views that act for a signed-in member, inside
        that member's studio.
      tags:
      - quick-replies
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateQuickReplyRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/QuickReply'
          description: ''
        default:
          description: An error, identified by `code`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /quick-replies/{id}:
    patch:
      operationId: updateQuickReply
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
      - quick-replies
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUpdateQuickReplyRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/QuickReply'
          description: ''
        default:
          description: An error, identified by `code`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteQuickReply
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
      - quick-replies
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
    post:
      operationId: createTag
      description: Base class of the views that act for a signed-in member, inside
        that member's studio.
      tags:
      - tags
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateTagRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Tag'
          description: ''
        default:
          description: An error, identified by `code`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /tags/{id}:
    patch:
      operationId: updateTag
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
      - tags
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUpdateTagRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Tag'
          description: ''
        default:
          description: An error, identified by `code`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteTag
      description: Also removes the tag from every conversation.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tags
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
  /templates:
    get:
      operationId: listTemplates
      description: Base class of the views that act for a signed-in member, inside
        that member's studio.
      tags:
      - templates
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TemplatePage'
          description: ''
        default:
          description: An error, identified by `code`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createTemplate
      description: Submits the template for review. It replaces a rejected one of
        the same name and language.
      tags:
      - templates
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateTemplateRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Template'
          description: ''
        default:
          description: An error, identified by `code`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /templates/{id}:
    delete:
      operationId: deleteTemplate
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
      - templates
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
    ApproveLearningRequest:
      type: object
      properties:
        question:
          type: string
          minLength: 1
          maxLength: 500
        answer:
          type: string
          minLength: 1
          maxLength: 2000
        keepCorrected:
          type: boolean
          default: false
          description: Keep the learning that gave the wrong answer, when it is right
            for its own question.
    AskAssistantRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        instruction:
          type: string
          default: ''
          maxLength: 500
    AssistantActivity:
      type: object
      properties:
        request:
          allOf:
          - $ref: '#/components/schemas/AssistantAttempt'
          nullable: true
      required:
      - request
    AssistantAttempt:
      type: object
      properties:
        id:
          type: string
          format: uuid
        conversationId:
          type: string
          format: uuid
        automatic:
          type: boolean
        status:
          enum:
          - pending
          - replied
          - declined
          - skipped
          type: string
          x-spec-enum-id: d2408215563fb693
        reason:
          enum:
          - unknown_answer
          - person_requested
          - unreadable_message
          - reply_limit
          - model_failed
          - payment_link_failed
          - timed_out
          - nothing_to_answer
          - already_answered
          - assistant_paused
          - window_closed
          - null
          type: string
          x-spec-enum-id: 3ba88d2e3916b1f8
          nullable: true
        messageId:
          type: string
          format: uuid
          nullable: true
        expiresAt:
          type: string
          format: date-time
        finishedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - automatic
      - conversationId
      - expiresAt
      - finishedAt
      - id
      - messageId
      - reason
      - status
    AssistantSettings:
      type: object
      properties:
        enabled:
          type: boolean
      required:
      - enabled
    AssistantSettingsRequest:
      type: object
      properties:
        enabled:
          type: boolean
      required:
      - enabled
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
    ClassOffer:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        priceMinor:
          type: integer
      required:
      - id
      - priceMinor
      - title
    ClassOfferPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ClassOffer'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    Contact:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        phone:
          type: string
        email:
          type: string
        archived:
          type: boolean
        stage:
          enum:
          - new
          - contacted
          - trial_booked
          - converted
          - lost
          type: string
          x-spec-enum-id: ff0fbb3c73ff08c7
        studioId:
          type: string
          format: uuid
        customFields:
          type: object
          additionalProperties:
            type: string
        createdAt:
          type: string
          format: date-time
        lead:
          $ref: '#/components/schemas/Lead'
        hasPayments:
          type: boolean
          readOnly: true
      required:
      - archived
      - createdAt
      - customFields
      - email
      - hasPayments
      - id
      - lead
      - name
      - phone
      - stage
      - studioId
    ContactSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        phone:
          type: string
        email:
          type: string
        archived:
          type: boolean
        stage:
          enum:
          - new
          - contacted
          - trial_booked
          - converted
          - lost
          type: string
          x-spec-enum-id: ff0fbb3c73ff08c7
      required:
      - archived
      - email
      - id
      - name
      - phone
      - stage
    ContactSummaryPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ContactSummary'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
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
          readOnly: true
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
          readOnly: true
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
    CreateClassOfferRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: A repeated id returns the same class.
        title:
          type: string
          minLength: 1
          maxLength: 100
        priceMinor:
          type: integer
      required:
      - priceMinor
      - title
    CreateContactRequest:
      type: object
      properties:
        phone:
          type: string
          minLength: 1
          maxLength: 40
        name:
          type: string
          maxLength: 100
        email:
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        customFields:
          type: object
          additionalProperties:
            type: string
            nullable: true
            maxLength: 500
          description: 'A merge patch: null removes a field, and an absent field is
            kept.'
        source:
          enum:
          - walk_in
          - referral
          - phone_call
          - online
          type: string
          x-spec-enum-id: e9bda3ee22973a5e
          default: walk_in
      required:
      - phone
    CreateLearningRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        question:
          type: string
          minLength: 1
          maxLength: 500
        answer:
          type: string
          minLength: 1
          maxLength: 2000
        sourceMessageId:
          type: string
          format: uuid
          nullable: true
      required:
      - answer
      - question
    CreateNoteRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: A repeated id returns the same note.
        body:
          type: string
          minLength: 1
          maxLength: 2000
      required:
      - body
    CreateQuickReplyRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: A repeated id returns the same quick reply.
        shortcut:
          type: string
          minLength: 1
          maxLength: 30
        body:
          type: string
          minLength: 1
          maxLength: 4096
      required:
      - body
      - shortcut
    CreateTagRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: A repeated id returns the same tag.
        name:
          type: string
          minLength: 1
          maxLength: 30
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
          default: cyan
      required:
      - name
    CreateTemplateRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: A repeated id returns the same template.
        name:
          type: string
          minLength: 1
          maxLength: 64
        language:
          type: string
          minLength: 1
          description: Such as `en` or `pt_BR`.
          pattern: ^[a-z]{2,3}(_[A-Z]{2})?$
        bodyText:
          type: string
          minLength: 1
          maxLength: 1024
      required:
      - bodyText
      - language
      - name
    DailySales:
      type: object
      properties:
        date:
          type: string
          format: date
          description: A calendar day in the studio's time zone.
        amountMinor:
          type: integer
      required:
      - amountMinor
      - date
    DeviceRequest:
      type: object
      properties:
        token:
          type: string
          minLength: 1
          maxLength: 1024
          pattern: ^[!-~]+$
        platform:
          enum:
          - ios
          - android
          type: string
          x-spec-enum-id: f16174730ad20249
      required:
      - platform
      - token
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
      - $ref: '#/components/schemas/PaymentPaidEventRequest'
      - $ref: '#/components/schemas/PaymentFailedEventRequest'
      - $ref: '#/components/schemas/PaymentRefundedEventRequest'
      - $ref: '#/components/schemas/TemplateReviewedEventRequest'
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
    HomeMetrics:
      type: object
      properties:
        currency:
          type: string
        assistantSalesMinor:
          type: integer
        dailySales:
          type: array
          items:
            $ref: '#/components/schemas/DailySales'
        chatsHandled:
          type: integer
        newLeads:
          type: integer
      required:
      - assistantSalesMinor
      - chatsHandled
      - currency
      - dailySales
      - newLeads
    IdentityProvider:
      type: object
      properties:
        id:
          type: string
        label:
          type: string
      required:
      - id
      - label
    IdentityProviderPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/IdentityProvider'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    Invitation:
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
        emailSent:
          type: boolean
      required:
      - email
      - emailSent
      - id
      - name
      - role
      - status
      - studioId
      - userId
    InviteMemberRequest:
      type: object
      properties:
        role:
          enum:
          - admin
          - agent
          type: string
          x-spec-enum-id: 5e8200374ab0ca25
        id:
          type: string
          format: uuid
          description: Identifies the invitation, not the member. Repeating it returns
            the same member.
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
      - role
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
    Lead:
      type: object
      properties:
        id:
          type: string
          format: uuid
        stage:
          enum:
          - new
          - contacted
          - trial_booked
          - converted
          - lost
          type: string
          x-spec-enum-id: ff0fbb3c73ff08c7
        stageChangedAt:
          type: string
          format: date-time
        source:
          type: string
        contactId:
          type: string
          format: uuid
        contactName:
          type: string
        contactPhone:
          type: string
        conversationId:
          type: string
          format: uuid
        tagIds:
          type: array
          items:
            type: string
            format: uuid
      required:
      - contactId
      - contactName
      - contactPhone
      - conversationId
      - id
      - source
      - stage
      - stageChangedAt
      - tagIds
    LeadCounts:
      type: object
      description: Keyed by the values of `stage`.
      properties:
        new:
          type: integer
        contacted:
          type: integer
        trial_booked:
          type: integer
        converted:
          type: integer
        lost:
          type: integer
      required:
      - contacted
      - converted
      - lost
      - new
      - trial_booked
    LeadPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Lead'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    Learning:
      type: object
      properties:
        id:
          type: string
          format: uuid
        studioId:
          type: string
          format: uuid
        sourceMessageId:
          type: string
          format: uuid
          nullable: true
        question:
          type: string
        answer:
          type: string
        originalAnswer:
          type: string
          description: Blank for a new fact.
        replacesQuestion:
          type: string
          nullable: true
          description: The question of the approved learning that approving this one
            would supersede.
          readOnly: true
        supersededById:
          type: string
          format: uuid
          nullable: true
        status:
          enum:
          - pending
          - approved
          - rejected
          type: string
          x-spec-enum-id: e9436f319d54eebe
        createdBy:
          type: string
          format: uuid
          nullable: true
        reviewedBy:
          type: string
          format: uuid
          nullable: true
        createdAt:
          type: string
          format: date-time
        statusChangedAt:
          type: string
          format: date-time
      required:
      - answer
      - createdAt
      - createdBy
      - id
      - originalAnswer
      - question
      - replacesQuestion
      - reviewedBy
      - sourceMessageId
      - status
      - statusChangedAt
      - studioId
      - supersededById
    LearningCounts:
      type: object
      properties:
        pending:
          type: integer
      required:
      - pending
    LearningPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Learning'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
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
        kind:
          enum:
          - image
          - video
          - audio
          - document
          type: string
          x-spec-enum-id: ebc353250ddfc8e7
        status:
          enum:
          - pending
          - ready
          - failed
          - too_large
          type: string
          x-spec-enum-id: 9751c4abcdc58cbf
        mimeType:
          type: string
        fileName:
          type: string
        sizeBytes:
          type: integer
        width:
          type: integer
          nullable: true
        height:
          type: integer
          nullable: true
        url:
          type: string
          nullable: true
          readOnly: true
        thumbnailUrl:
          type: string
          nullable: true
          readOnly: true
      required:
      - fileName
      - height
      - id
      - kind
      - mimeType
      - sizeBytes
      - status
      - thumbnailUrl
      - url
      - width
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
    Note:
      type: object
      properties:
        id:
          type: string
          format: uuid
        conversationId:
          type: string
          format: uuid
        authorId:
          type: string
          format: uuid
        body:
          type: string
        createdAt:
          type: string
          format: date-time
      required:
      - authorId
      - body
      - conversationId
      - createdAt
      - id
    NotePage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Note'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    PatchedChangeRoleRequest:
      type: object
      properties:
        role:
          enum:
          - admin
          - agent
          type: string
          x-spec-enum-id: 5e8200374ab0ca25
    PatchedClassOfferChangesRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 100
        priceMinor:
          type: integer
    PatchedMoveLeadRequest:
      type: object
      properties:
        stage:
          enum:
          - new
          - contacted
          - trial_booked
          - converted
          - lost
          type: string
          x-spec-enum-id: ff0fbb3c73ff08c7
    PatchedUpdateContactRequest:
      type: object
      properties:
        name:
          type: string
          maxLength: 100
        email:
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        customFields:
          type: object
          additionalProperties:
            type: string
            nullable: true
            maxLength: 500
          description: 'A merge patch: null removes a field, and an absent field is
            kept.'
        phone:
          type: string
          minLength: 1
          maxLength: 40
        archived:
          type: boolean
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
    PatchedUpdateMeRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 100
    PatchedUpdateQuickReplyRequest:
      type: object
      properties:
        shortcut:
          type: string
          minLength: 1
          maxLength: 30
        body:
          type: string
          minLength: 1
          maxLength: 4096
    PatchedUpdateTagRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 30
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
    PauseAssistantRequest:
      type: object
      properties:
        hours:
          enum:
          - 1
          - 4
          - 24
          - null
          type: integer
          x-spec-enum-id: a5fb0cdca253404c
          nullable: true
          description: null pauses until resumed.
      required:
      - hours
    Payment:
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
        contactId:
          type: string
          format: uuid
        conversationId:
          type: string
          format: uuid
          nullable: true
        attributedTo:
          enum:
          - assistant
          - member
          type: string
          x-spec-enum-id: b169e2b75dfc23a9
        senderMemberId:
          type: string
          format: uuid
          nullable: true
        providerLinkId:
          type: string
        createdAt:
          type: string
          format: date-time
        expiresAt:
          type: string
          format: date-time
        paidAt:
          type: string
          format: date-time
          nullable: true
      required:
      - amountMinor
      - attributedTo
      - contactId
      - conversationId
      - createdAt
      - currency
      - description
      - expiresAt
      - id
      - paidAt
      - providerLinkId
      - senderMemberId
      - status
      - url
    PaymentEventDataRequest:
      type: object
      properties:
        studioId:
          type: string
          format: uuid
        paymentId:
          type: string
          format: uuid
        occurredAt:
          type: string
          format: date-time
      required:
      - occurredAt
      - paymentId
      - studioId
    PaymentFailedEventRequest:
      type: object
      properties:
        type:
          enum:
          - payment.failed
          type: string
          x-spec-enum-id: 21ac890571d69a84
        data:
          $ref: '#/components/schemas/PaymentEventDataRequest'
      required:
      - data
      - type
    PaymentHistory:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Payment'
        nextCursor:
          type: string
          nullable: true
        paidTotalMinor:
          type: integer
          description: The sum of all the contact's paid payments.
      required:
      - nextCursor
      - paidTotalMinor
      - results
    PaymentLinkRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: Repeating an id returns the first payment.
        contactId:
          type: string
          format: uuid
        classId:
          type: string
          format: uuid
        amountMinor:
          type: integer
        description:
          type: string
          default: ''
          description: Required with amountMinor. With classId it defaults to the
            class's title.
          maxLength: 200
      required:
      - contactId
    PaymentPaidEventRequest:
      type: object
      properties:
        type:
          enum:
          - payment.paid
          type: string
          x-spec-enum-id: a507c4eb780c656e
        data:
          $ref: '#/components/schemas/PaymentEventDataRequest'
      required:
      - data
      - type
    PaymentRefundedEventRequest:
      type: object
      properties:
        type:
          enum:
          - payment.refunded
          type: string
          x-spec-enum-id: 458ab3c2da395290
        data:
          $ref: '#/components/schemas/PaymentEventDataRequest'
      required:
      - data
      - type
    PhoneLookup:
      type: object
      properties:
        phone:
          type: string
          description: The E.164 form of the number.
        contact:
          allOf:
          - $ref: '#/components/schemas/ContactSummary'
          nullable: true
          description: The contact that has the number.
      required:
      - contact
      - phone
    QuickReply:
      type: object
      properties:
        id:
          type: string
          format: uuid
        shortcut:
          type: string
        body:
          type: string
        createdBy:
          type: string
          format: uuid
          nullable: true
      required:
      - body
      - createdBy
      - id
      - shortcut
    QuickReplyPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/QuickReply'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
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
    RedeemAuthorizationCodeRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 1
          maxLength: 100
        codeVerifier:
          type: string
          minLength: 1
          pattern: ^[A-Za-z0-9._~-]{43,128}$
      required:
      - code
      - codeVerifier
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
    Template:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        language:
          type: string
        bodyText:
          type: string
        variableCount:
          type: integer
        approved:
          type: boolean
        status:
          enum:
          - pending
          - approved
          - rejected
          type: string
          x-spec-enum-id: e9436f319d54eebe
        rejectionReason:
          type: string
      required:
      - approved
      - bodyText
      - id
      - language
      - name
      - rejectionReason
      - status
      - variableCount
    TemplatePage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Template'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    TemplateReviewRequest:
      type: object
      properties:
        studioId:
          type: string
          format: uuid
        templateId:
          type: string
          format: uuid
        approved:
          type: boolean
        reason:
          type: string
          nullable: true
          default: ''
      required:
      - approved
      - studioId
      - templateId
    TemplateReviewedEventRequest:
      type: object
      properties:
        type:
          enum:
          - template.reviewed
          type: string
          x-spec-enum-id: f4bfdc1482cee91a
        data:
          $ref: '#/components/schemas/TemplateReviewRequest'
      required:
      - data
      - type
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
    UploadRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
        kind:
          enum:
          - image
          - video
          - document
          type: string
          x-spec-enum-id: 02baf52dd92a7196
          description: By default, derived from the file's content type.
        fileName:
          type: string
          default: ''
          description: Replaces the name of the file part, which React Native percent-encodes.
      required:
      - file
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
