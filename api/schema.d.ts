import type {
  OpenAPIClient,
  Parameters,
  UnknownParamsObject,
  OperationResponse,
  AxiosRequestConfig,
} from 'openapi-client-axios'; 

declare namespace Components {
    namespace Schemas {
        /**
         * Account
         */
        export interface Account {
            user: /* UserDetail */ UserDetail;
            /**
             * Memberships
             */
            memberships: /* Membership */ Membership[];
            /**
             * Storefronts
             */
            storefronts: /* StoreSummary */ StoreSummary[];
        }
        /**
         * AddressDetail
         */
        export interface AddressDetail {
            /**
             * Label
             */
            label: string;
            /**
             * Line
             */
            line: string;
            /**
             * Lat
             */
            lat: number;
            /**
             * Lon
             */
            lon: number;
            /**
             * Approximate
             */
            approximate?: boolean;
            /**
             * Instructions
             */
            instructions?: string;
            /**
             * Phone
             */
            phone?: string;
            /**
             * Id
             */
            id: string; // uuid
        }
        /**
         * AddressInput
         */
        export interface AddressInput {
            /**
             * Label
             */
            label: string;
            /**
             * Line
             */
            line: string;
            /**
             * Lat
             */
            lat: number;
            /**
             * Lon
             */
            lon: number;
            /**
             * Approximate
             */
            approximate?: boolean;
            /**
             * Instructions
             */
            instructions?: string;
            /**
             * Phone
             */
            phone?: string;
        }
        /**
         * AgentDetail
         */
        export interface AgentDetail {
            /**
             * Id
             */
            id: string; // uuid
            /**
             * Storeid
             */
            storeId: string; // uuid
            /**
             * Outletid
             */
            outletId: /* Outletid */ string /* uuid */ | null;
            /**
             * Name
             */
            name: string;
            /**
             * Email
             */
            email: /* Email */ string | null;
            /**
             * Phone
             */
            phone: string;
            status: /* MemberStatus */ MemberStatus;
            /**
             * Onduty
             */
            onDuty: boolean;
            /**
             * Permissiongranted
             */
            permissionGranted: boolean;
            position: /* TimedPosition */ TimedPosition | null;
            /**
             * Activetaskcount
             */
            activeTaskCount: number;
            /**
             * Cashinhandminor
             */
            cashInHandMinor: number;
        }
        /**
         * AgentOverview
         */
        export interface AgentOverview {
            /**
             * Onduty
             */
            onDuty: boolean;
            /**
             * Taskstates
             */
            taskStates: /**
             * TaskState
             * What an agent's phone compares between responses to detect a new or a withdrawn task.
             */
            TaskState[];
            /**
             * Checkedat
             */
            checkedAt: string; // date-time
            /**
             * Id
             */
            id: string; // uuid
            /**
             * Storeid
             */
            storeId: string; // uuid
            /**
             * Outletid
             */
            outletId: /* Outletid */ string /* uuid */ | null;
            /**
             * Name
             */
            name: string;
            /**
             * Email
             */
            email: /* Email */ string | null;
            /**
             * Phone
             */
            phone: string;
            status: /* MemberStatus */ MemberStatus;
            /**
             * Permissiongranted
             */
            permissionGranted: boolean;
            position: /* TimedPosition */ TimedPosition | null;
            /**
             * Activetaskcount
             */
            activeTaskCount: number;
            /**
             * Cashinhandminor
             */
            cashInHandMinor: number;
            /**
             * Deliveredtodaycount
             */
            deliveredTodayCount: number;
            /**
             * Tasks
             */
            tasks: /* TaskDetail */ TaskDetail[];
            /**
             * Stops
             */
            stops: /* RouteStop */ RouteStop[];
        }
        /**
         * AgentStatus
         */
        export interface AgentStatus {
            /**
             * Onduty
             */
            onDuty: boolean;
            /**
             * Taskstates
             */
            taskStates: /**
             * TaskState
             * What an agent's phone compares between responses to detect a new or a withdrawn task.
             */
            TaskState[];
            /**
             * Checkedat
             */
            checkedAt: string; // date-time
        }
        /**
         * AgentTrail
         */
        export interface AgentTrail {
            /**
             * Agentid
             */
            agentId: string; // uuid
            /**
             * Points
             */
            points: /* TimedPosition */ TimedPosition[];
        }
        /**
         * AlertDetail
         */
        export interface AlertDetail {
            /**
             * Id
             */
            id: string; // uuid
            kind: /* AlertKind */ AlertKind;
            /**
             * Orderid
             */
            orderId: string; // uuid
            /**
             * Outletid
             */
            outletId: string; // uuid
            /**
             * Taskid
             */
            taskId: /* Taskid */ string /* uuid */ | null;
            /**
             * Params
             */
            params: {
                [name: string]: any;
            };
            /**
             * Read
             */
            read: boolean;
            /**
             * Createdat
             */
            createdAt: string; // date-time
        }
        /**
         * AlertKind
         */
        export type AlertKind = "no_agent_available" | "delivery_failed" | "refund_failed" | "order_expired";
        /**
         * AlertReadInput
         */
        export interface AlertReadInput {
            /**
             * Lastreadalertid
             */
            lastReadAlertId: string; // uuid
        }
        /**
         * AlertUnreadCount
         */
        export interface AlertUnreadCount {
            /**
             * Unreadcount
             */
            unreadCount: number;
        }
        /**
         * AppleCallback
         */
        export interface AppleCallback {
            /**
             * State
             */
            state: string;
            /**
             * Code
             */
            code?: string;
            /**
             * Error
             */
            error?: string;
            /**
             * User
             */
            user?: /* User */ string | null;
        }
        /**
         * AppleCodeExchange
         */
        export interface AppleCodeExchange {
            /**
             * Code
             */
            code: string;
            /**
             * Codeverifier
             */
            codeVerifier: string; // ^[A-Za-z0-9._~-]{43,128}$
        }
        /**
         * AppleName
         */
        export interface AppleName {
            /**
             * Firstname
             */
            firstName?: /* Firstname */ string | null;
            /**
             * Lastname
             */
            lastName?: /* Lastname */ string | null;
        }
        /**
         * AppleUser
         */
        export interface AppleUser {
            name?: /* AppleName */ AppleName;
        }
        /**
         * AssignmentInput
         */
        export interface AssignmentInput {
            /**
             * Agentid
             */
            agentId: string; // uuid
        }
        /**
         * BannerDetail
         */
        export interface BannerDetail {
            /**
             * Titles
             */
            titles?: {
                [name: string]: string;
            };
            /**
             * Imageurl
             */
            imageUrl?: /* Imageurl */ string /* ^(/uploads/[0-9a-f]{32}\.webp|https://\S+)$ */ | null;
            theme?: /**
             * BannerTheme
             * A key of `BANNER_GRADIENTS`.
             */
            BannerTheme;
            /**
             * Linkitemid
             */
            linkItemId?: /* Linkitemid */ string /* uuid */ | null;
            /**
             * Active
             */
            active?: boolean;
            /**
             * Id
             */
            id: string; // uuid
        }
        /**
         * BannerInput
         */
        export interface BannerInput {
            /**
             * Titles
             */
            titles?: {
                [name: string]: string;
            };
            /**
             * Imageurl
             */
            imageUrl?: /* Imageurl */ string /* ^(/uploads/[0-9a-f]{32}\.webp|https://\S+)$ */ | null;
            theme?: /**
             * BannerTheme
             * A key of `BANNER_GRADIENTS`.
             */
            BannerTheme;
            /**
             * Linkitemid
             */
            linkItemId?: /* Linkitemid */ string /* uuid */ | null;
            /**
             * Active
             */
            active?: boolean;
        }
        /**
         * BannerTheme
         * A key of `BANNER_GRADIENTS`.
         */
        export type BannerTheme = "peach" | "lemon" | "mint" | "sky" | "lilac" | "rose";
        /**
         * BlockerKind
         */
        export type BlockerKind = "open_orders" | "carrying_goods" | "cash_in_hand" | "last_admin";
        /**
         * Body_deliverTask
         */
        export interface BodyDeliverTask {
            /**
             * File
             */
            file?: /* File */ string | null;
        }
        /**
         * Body_importItems
         */
        export interface BodyImportItems {
            /**
             * File
             */
            file: string;
        }
        /**
         * Body_uploadImage
         */
        export interface BodyUploadImage {
            /**
             * File
             */
            file: string;
        }
        /**
         * BucketUnit
         */
        export type BucketUnit = "hour" | "day" | "month";
        /**
         * BusinessType
         */
        export type BusinessType = "food" | "grocery" | "medicine" | "retail" | "clothing" | "appliance_repair" | "electronics" | "jewellery" | "watches" | "bags" | "sports" | "catering" | "mobile_phones" | "furniture" | "other" | "beauty" | "home_cleaning" | "tailoring" | "pets" | "dry_cleaning" | "laundry";
        /**
         * CampaignChannel
         */
        export type CampaignChannel = "push" | "email";
        /**
         * CampaignDetail
         */
        export interface CampaignDetail {
            channel: /* CampaignChannel */ CampaignChannel;
            /**
             * Title
             */
            title: string;
            /**
             * Body
             */
            body: string;
            segment?: /**
             * SegmentFilters
             * A customer belongs to a segment when every given filter matches. Orders and spend count sales only.
             */
            SegmentFilters;
            /**
             * Segmentname
             */
            segmentName?: string;
            /**
             * Linkitemid
             */
            linkItemId?: /* Linkitemid */ string /* uuid */ | null;
            /**
             * Id
             */
            id: string; // uuid
            /**
             * Storeid
             */
            storeId: string; // uuid
            status: /* CampaignStatus */ CampaignStatus;
            /**
             * Sentat
             */
            sentAt: /* Sentat */ string /* date-time */ | null;
            /**
             * Recipientcount
             */
            recipientCount: number;
            /**
             * Sentcount
             */
            sentCount: number;
            /**
             * Failedcount
             */
            failedCount: number;
            /**
             * Skippedcount
             */
            skippedCount: number;
        }
        /**
         * CampaignInput
         */
        export interface CampaignInput {
            channel: /* CampaignChannel */ CampaignChannel;
            /**
             * Title
             */
            title: string;
            /**
             * Body
             */
            body: string;
            segment?: /**
             * SegmentFilters
             * A customer belongs to a segment when every given filter matches. Orders and spend count sales only.
             */
            SegmentFilters;
            /**
             * Segmentname
             */
            segmentName?: string;
            /**
             * Linkitemid
             */
            linkItemId?: /* Linkitemid */ string /* uuid */ | null;
        }
        /**
         * CampaignStatus
         */
        export type CampaignStatus = "draft" | "sending" | "sent" | "failed" | "stopped";
        /**
         * CartLine
         */
        export interface CartLine {
            /**
             * Itemid
             */
            itemId: string; // uuid
            /**
             * Qty
             */
            qty: number;
            /**
             * Optionids
             */
            optionIds?: [
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?
            ];
            /**
             * Note
             */
            note?: string;
        }
        /**
         * CashHandoverInput
         */
        export interface CashHandoverInput {
            /**
             * Amountminor
             */
            amountMinor: number;
        }
        /**
         * CatalogSummary
         */
        export interface CatalogSummary {
            /**
             * Itemcount
             */
            itemCount: number;
            /**
             * Uncategorizedcount
             */
            uncategorizedCount: number;
            /**
             * Lowstockcount
             */
            lowStockCount: number;
        }
        /**
         * CategoryDetail
         */
        export interface CategoryDetail {
            /**
             * Id
             */
            id: string; // uuid
            /**
             * Names
             */
            names: {
                [name: string]: string;
            };
            /**
             * Sort
             */
            sort: number;
        }
        /**
         * CategoryInput
         */
        export interface CategoryInput {
            /**
             * Names
             */
            names: {
                [name: string]: string;
            };
        }
        /**
         * CategoryOrder
         */
        export interface CategoryOrder {
            /**
             * Categoryids
             */
            categoryIds: [
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?
            ];
        }
        /**
         * CategorySummary
         */
        export interface CategorySummary {
            /**
             * Id
             */
            id: string; // uuid
            /**
             * Names
             */
            names: {
                [name: string]: string;
            };
            /**
             * Sort
             */
            sort: number;
            /**
             * Name
             */
            name: string;
            /**
             * Itemcount
             */
            itemCount: number;
        }
        /**
         * ChatMessageDetail
         */
        export interface ChatMessageDetail {
            /**
             * Id
             */
            id: string; // uuid
            /**
             * Orderid
             */
            orderId: string; // uuid
            /**
             * Ordernumber
             */
            orderNumber: number;
            /**
             * Clientmessageid
             */
            clientMessageId: string; // uuid
            senderType: /* PrincipalType */ PrincipalType;
            /**
             * Text
             */
            text: string;
            /**
             * Createdat
             */
            createdAt: string; // date-time
        }
        /**
         * ChatMessageInput
         */
        export interface ChatMessageInput {
            /**
             * Text
             */
            text: string;
            /**
             * Clientmessageid
             */
            clientMessageId?: string; // uuid
        }
        /**
         * ChatReadInput
         */
        export interface ChatReadInput {
            /**
             * Lastreadmessageid
             */
            lastReadMessageId: string; // uuid
        }
        /**
         * ChatReadState
         */
        export interface ChatReadState {
            /**
             * Unreadcount
             */
            unreadCount: number;
            /**
             * Orderid
             */
            orderId: string; // uuid
        }
        /**
         * ChatThreadSummary
         */
        export interface ChatThreadSummary {
            /**
             * Id
             */
            id: string; // uuid
            /**
             * Orderid
             */
            orderId: string; // uuid
            /**
             * Ordernumber
             */
            orderNumber: number;
            orderStatus: /* OrderStatus */ OrderStatus;
            /**
             * Customername
             */
            customerName: string;
            lastMessage: /* ChatMessageDetail */ ChatMessageDetail;
            /**
             * Unreadcount
             */
            unreadCount: number;
        }
        /**
         * ChatUnreadCount
         */
        export interface ChatUnreadCount {
            /**
             * Unreadcount
             */
            unreadCount: number;
        }
        /**
         * CheckoutRequest
         */
        export interface CheckoutRequest {
            /**
             * Lines
             */
            lines: [
                /* CartLine */ CartLine,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?
            ];
            /**
             * Addressid
             */
            addressId: string; // uuid
            /**
             * Outletid
             */
            outletId?: /* Outletid */ string /* uuid */ | null;
            paymentMethod: /* PaymentMethod */ PaymentMethod;
            /**
             * Slotstart
             */
            slotStart?: /* Slotstart */ string /* date-time */ | null;
            /**
             * Returnslotstart
             */
            returnSlotStart?: /* Returnslotstart */ string /* date-time */ | null;
            /**
             * Promocode
             */
            promoCode?: /* Promocode */ string | null;
            /**
             * Giftcardcode
             */
            giftCardCode?: /* Giftcardcode */ string | null;
            /**
             * Note
             */
            note?: string;
            /**
             * Expectedtotalminor
             */
            expectedTotalMinor?: /* Expectedtotalminor */ number | null;
            /**
             * Expectedamountdueminor
             */
            expectedAmountDueMinor?: /* Expectedamountdueminor */ number | null;
        }
        /**
         * ConnectionDetail
         */
        export interface ConnectionDetail {
            /**
             * Gateway
             */
            gateway: string;
            /**
             * Label
             */
            label: string;
            /**
             * Publiccredentials
             */
            publicCredentials: {
                [name: string]: string;
            };
        }
        /**
         * ConnectionInput
         */
        export interface ConnectionInput {
            /**
             * Gateway
             */
            gateway: string;
            /**
             * Credentials
             */
            credentials: {
                [name: string]: string;
            };
        }
        /**
         * CredentialFieldDetail
         */
        export interface CredentialFieldDetail {
            /**
             * Name
             */
            name: string;
            /**
             * Label
             */
            label: string;
            /**
             * Hint
             */
            hint: string;
            /**
             * Secret
             */
            secret: boolean;
            /**
             * Pattern
             */
            pattern: string;
            /**
             * Choices
             */
            choices: {
                [name: string]: string;
            };
        }
        /**
         * Currency
         */
        export interface Currency {
            /**
             * Code
             */
            code: string;
            /**
             * Name
             */
            name: string;
        }
        /**
         * CustomerCounts
         */
        export interface CustomerCounts {
            /**
             * Customercount
             */
            customerCount: number;
            /**
             * Optedincount
             */
            optedInCount: number;
        }
        /**
         * CustomerDetail
         */
        export interface CustomerDetail {
            /**
             * Ordercount
             */
            orderCount?: number;
            /**
             * Spendminor
             */
            spendMinor?: number;
            /**
             * Lastorderat
             */
            lastOrderAt?: /* Lastorderat */ string /* date-time */ | null;
            /**
             * Id
             */
            id: string; // uuid
            /**
             * Name
             */
            name: string;
            /**
             * Email
             */
            email: string;
            /**
             * Phone
             */
            phone: string;
            /**
             * Marketingoptin
             */
            marketingOptIn: boolean;
            /**
             * Lang
             */
            lang: string;
            /**
             * Createdat
             */
            createdAt: string; // date-time
            /**
             * Note
             */
            note: string;
        }
        /**
         * CustomerNoteInput
         */
        export interface CustomerNoteInput {
            /**
             * Text
             */
            text: string;
        }
        /**
         * CustomerOrder
         * An order as its customer sees it. A route with this return type sends no other field of an `OrderDetail`.
         */
        export interface CustomerOrder {
            /**
             * Itemcount
             */
            itemCount: number;
            /**
             * Subtotalminor
             */
            subtotalMinor: number;
            /**
             * Discountminor
             */
            discountMinor: number;
            /**
             * Deliveryfeeminor
             */
            deliveryFeeMinor: number;
            /**
             * Totalminor
             */
            totalMinor: number;
            /**
             * Taxminor
             */
            taxMinor: number;
            /**
             * Giftcardminor
             */
            giftCardMinor: number;
            /**
             * Amountdueminor
             */
            amountDueMinor: number;
            /**
             * Promocode
             */
            promoCode: /* Promocode */ string | null;
            /**
             * Id
             */
            id: string; // uuid
            /**
             * Number
             */
            number: number;
            /**
             * Revision
             */
            revision: number;
            /**
             * Outletid
             */
            outletId: string; // uuid
            status: /* OrderStatus */ OrderStatus;
            paymentMethod: /* PaymentMethod */ PaymentMethod;
            paymentState: /* PaymentState */ PaymentState;
            /**
             * Customername
             */
            customerName: string;
            /**
             * Photourls
             */
            photoUrls: string[];
            /**
             * Timezone
             */
            timeZone: string;
            /**
             * Slotstart
             */
            slotStart: /* Slotstart */ string /* date-time */ | null;
            /**
             * Slotend
             */
            slotEnd: /* Slotend */ string /* date-time */ | null;
            /**
             * Promisedat
             */
            promisedAt: string; // date-time
            /**
             * Createdat
             */
            createdAt: string; // date-time
            /**
             * Storeid
             */
            storeId: string; // uuid
            /**
             * Customerid
             */
            customerId: string; // uuid
            fulfillmentType: /* FulfillmentType */ FulfillmentType;
            /**
             * Lines
             */
            lines: /* OrderLineDetail */ OrderLineDetail[];
            task: /**
             * CustomerTask
             * A task as its order's customer sees it.
             */
            CustomerTask | null;
            /**
             * Customeractions
             */
            customerActions: /* OrderAction */ OrderAction[];
            /**
             * Note
             */
            note: string;
            /**
             * Rejectreason
             */
            rejectReason: /* Rejectreason */ string | null;
            /**
             * Cancelreason
             */
            cancelReason: /* Cancelreason */ string | null;
            /**
             * Refundedminor
             */
            refundedMinor: number;
            /**
             * Lastpaymentstatus
             */
            lastPaymentStatus: /* Lastpaymentstatus */ string | null;
            /**
             * Paymentdeadline
             */
            paymentDeadline: /* Paymentdeadline */ string /* date-time */ | null;
            /**
             * Gatewayref
             */
            gatewayRef: /* Gatewayref */ string | null;
            /**
             * Outletname
             */
            outletName: string;
            /**
             * Customerphone
             */
            customerPhone: string;
            /**
             * Addressid
             */
            addressId: /* Addressid */ string /* uuid */ | null;
            /**
             * Addressline
             */
            addressLine: string;
            /**
             * Addresslat
             */
            addressLat: number;
            /**
             * Addresslon
             */
            addressLon: number;
            /**
             * Addressapproximate
             */
            addressApproximate: boolean;
            /**
             * Addressinstructions
             */
            addressInstructions: string;
            /**
             * Distancekm
             */
            distanceKm: number;
            /**
             * Returnslotstart
             */
            returnSlotStart: /* Returnslotstart */ string /* date-time */ | null;
            /**
             * Returnslotend
             */
            returnSlotEnd: /* Returnslotend */ string /* date-time */ | null;
            /**
             * Acceptedat
             */
            acceptedAt: /* Acceptedat */ string /* date-time */ | null;
            /**
             * Readyat
             */
            readyAt: /* Readyat */ string /* date-time */ | null;
            /**
             * Deliveredat
             */
            deliveredAt: /* Deliveredat */ string /* date-time */ | null;
        }
        /**
         * CustomerSummary
         */
        export interface CustomerSummary {
            /**
             * Ordercount
             */
            orderCount?: number;
            /**
             * Spendminor
             */
            spendMinor?: number;
            /**
             * Lastorderat
             */
            lastOrderAt?: /* Lastorderat */ string /* date-time */ | null;
            /**
             * Id
             */
            id: string; // uuid
            /**
             * Name
             */
            name: string;
            /**
             * Email
             */
            email: string;
            /**
             * Phone
             */
            phone: string;
            /**
             * Marketingoptin
             */
            marketingOptIn: boolean;
        }
        /**
         * CustomerTask
         * A task as its order's customer sees it.
         */
        export interface CustomerTask {
            /**
             * Id
             */
            id: string; // uuid
            /**
             * Orderid
             */
            orderId: string; // uuid
            kind: /* TaskKind */ TaskKind;
            status: /* TaskStatus */ TaskStatus;
            /**
             * Agentid
             */
            agentId: /* Agentid */ string /* uuid */ | null;
            /**
             * Agentname
             */
            agentName: /* Agentname */ string | null;
            /**
             * Agentphone
             */
            agentPhone: /* Agentphone */ string | null;
            /**
             * Etamin
             */
            etaMin: /* Etamin */ number | null;
            /**
             * Proofphotourl
             */
            proofPhotoUrl: /* Proofphotourl */ string | null;
            /**
             * Pickedat
             */
            pickedAt: /* Pickedat */ string /* date-time */ | null;
            /**
             * Completedat
             */
            completedAt: /* Completedat */ string /* date-time */ | null;
        }
        /**
         * CycleSkip
         */
        export interface CycleSkip {
            /**
             * Slotstart
             */
            slotStart: string; // date-time
        }
        /**
         * Dashboard
         */
        export interface Dashboard {
            /**
             * Salestodayminor
             */
            salesTodayMinor: number;
            /**
             * Openordercount
             */
            openOrderCount: number;
            /**
             * Openordercountsbystatus
             */
            openOrderCountsByStatus: {
                [name: string]: number;
            };
            /**
             * Lateordercount
             */
            lateOrderCount: number;
            mostOverdueOrder: /**
             * OrderSummary
             * A row of an order list. Each field is a column of `orders`.
             */
            OrderSummary | null;
            /**
             * Hasorders
             */
            hasOrders: boolean;
            /**
             * Hasitems
             */
            hasItems: boolean;
            /**
             * Acceptscards
             */
            acceptsCards: boolean;
        }
        /**
         * DeletionBlocker
         */
        export interface DeletionBlocker {
            kind: /* BlockerKind */ BlockerKind;
            /**
             * Storename
             */
            storeName: string;
        }
        /**
         * DutyInput
         */
        export interface DutyInput {
            /**
             * Onduty
             */
            onDuty: boolean;
        }
        /**
         * ErrorBody
         */
        export interface ErrorBody {
            /**
             * Code
             */
            code: string;
            /**
             * Message
             */
            message: string;
            /**
             * Params
             */
            params: {
                [name: string]: any;
            };
        }
        /**
         * FileFormat
         */
        export type FileFormat = "shopify" | "woocommerce" | "square" | "awning";
        /**
         * FulfillmentType
         */
        export type FulfillmentType = "delivery" | "visit" | "round_trip";
        /**
         * GatewayDetail
         */
        export interface GatewayDetail {
            /**
             * Name
             */
            name: string;
            /**
             * Label
             */
            label: string;
            /**
             * Description
             */
            description: string;
            /**
             * Credentialfields
             */
            credentialFields: /* CredentialFieldDetail */ CredentialFieldDetail[];
            /**
             * Webhookurl
             */
            webhookUrl: string;
            /**
             * Webhookevents
             */
            webhookEvents: string[];
        }
        /**
         * GiftCardCreate
         */
        export interface GiftCardCreate {
            /**
             * Balanceminor
             */
            balanceMinor: number;
            /**
             * Recipientname
             */
            recipientName?: string;
            /**
             * Expiresat
             */
            expiresAt?: /* Expiresat */ string /* date */ | null;
        }
        /**
         * GiftCardDetail
         */
        export interface GiftCardDetail {
            /**
             * Id
             */
            id: string; // uuid
            /**
             * Code
             */
            code: string;
            /**
             * Recipientname
             */
            recipientName: string;
            /**
             * Initialbalanceminor
             */
            initialBalanceMinor: number;
            /**
             * Balanceminor
             */
            balanceMinor: number;
            /**
             * Expiresat
             */
            expiresAt: /* Expiresat */ string /* date */ | null;
            status: /* GiftCardStatus */ GiftCardStatus;
            /**
             * Createdat
             */
            createdAt: string; // date-time
        }
        /**
         * GiftCardStatus
         */
        export type GiftCardStatus = "active" | "empty" | "expired";
        /**
         * GiftCardUpdate
         */
        export interface GiftCardUpdate {
            /**
             * Recipientname
             */
            recipientName?: string;
            /**
             * Expiresat
             */
            expiresAt?: /* Expiresat */ string /* date */ | null;
        }
        /**
         * Grouping
         */
        export type Grouping = "line" | "day" | "item" | "category" | "region";
        /**
         * ImportProblem
         */
        export interface ImportProblem {
            /**
             * Row
             */
            row: number;
            /**
             * Column
             */
            column: string;
            code: /* ProblemCode */ ProblemCode;
            /**
             * Value
             */
            value: string;
            /**
             * Otherrow
             */
            otherRow?: /* Otherrow */ number | null;
        }
        /**
         * ImportResult
         */
        export interface ImportResult {
            format: /* FileFormat */ FileFormat;
            /**
             * Createdcount
             */
            createdCount: number;
            /**
             * Updatedcount
             */
            updatedCount: number;
            /**
             * Skippedcount
             */
            skippedCount: number;
            /**
             * Warningcount
             */
            warningCount: number;
            /**
             * Errors
             */
            errors: /* ImportProblem */ ImportProblem[];
            /**
             * Warnings
             */
            warnings: /* ImportProblem */ ImportProblem[];
            /**
             * Sampleitems
             */
            sampleItems: /* ImportedItem */ ImportedItem[];
            /**
             * Ignoredcolumns
             */
            ignoredColumns: string[];
        }
        /**
         * ImportedItem
         */
        export interface ImportedItem {
            /**
             * Row
             */
            row: number;
            /**
             * Name
             */
            name: string;
            /**
             * Priceminor
             */
            priceMinor: number;
            /**
             * Created
             */
            created: boolean;
        }
        /**
         * InboxMessageDetail
         */
        export interface InboxMessageDetail {
            /**
             * Title
             */
            title: string;
            /**
             * Body
             */
            body: string;
            /**
             * Linkurl
             */
            linkUrl: /* Linkurl */ string | null;
            /**
             * Id
             */
            id: string; // uuid
            /**
             * Readat
             */
            readAt: /* Readat */ string /* date-time */ | null;
            /**
             * Createdat
             */
            createdAt: string; // date-time
        }
        /**
         * InboxReadMarker
         */
        export interface InboxReadMarker {
            /**
             * Lastmessageid
             */
            lastMessageId: string; // uuid
        }
        /**
         * InboxSummary
         */
        export interface InboxSummary {
            /**
             * Unreadcount
             */
            unreadCount: number;
        }
        /**
         * Invite
         * What the invited person sees. `id` is the member's.
         */
        export interface Invite {
            /**
             * Id
             */
            id: string; // uuid
            store: /* StoreSummary */ StoreSummary;
            /**
             * Outletname
             */
            outletName: /* Outletname */ string | null;
            /**
             * Email
             */
            email: /* Email */ string | null;
            role: /* Role */ Role;
        }
        /**
         * ItemDetail
         */
        export interface ItemDetail {
            /**
             * Names
             */
            names: {
                [name: string]: string;
            };
            /**
             * Priceminor
             */
            priceMinor: number;
            /**
             * Categoryid
             */
            categoryId?: /* Categoryid */ string /* uuid */ | null;
            /**
             * Outletid
             */
            outletId?: /* Outletid */ string /* uuid */ | null;
            /**
             * Description
             */
            description?: string;
            /**
             * Packsize
             */
            packSize?: string;
            /**
             * Sku
             */
            sku?: /* Sku */ string | null;
            /**
             * Taxratebps
             */
            taxRateBps?: /* Taxratebps */ number | null;
            /**
             * Photos
             */
            photos?: [
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?
            ];
            /**
             * Optiongroups
             */
            optionGroups?: [
                /* OptionGroup */ OptionGroup?,
                /* OptionGroup */ OptionGroup?,
                /* OptionGroup */ OptionGroup?,
                /* OptionGroup */ OptionGroup?,
                /* OptionGroup */ OptionGroup?,
                /* OptionGroup */ OptionGroup?,
                /* OptionGroup */ OptionGroup?,
                /* OptionGroup */ OptionGroup?,
                /* OptionGroup */ OptionGroup?,
                /* OptionGroup */ OptionGroup?,
                /* OptionGroup */ OptionGroup?,
                /* OptionGroup */ OptionGroup?,
                /* OptionGroup */ OptionGroup?,
                /* OptionGroup */ OptionGroup?,
                /* OptionGroup */ OptionGroup?,
                /* OptionGroup */ OptionGroup?,
                /* OptionGroup */ OptionGroup?,
                /* OptionGroup */ OptionGroup?,
                /* OptionGroup */ OptionGroup?,
                /* OptionGroup */ OptionGroup?
            ];
            /**
             * Durationmin
             */
            durationMin?: /* Durationmin */ number | null;
            /**
             * Trackstock
             */
            trackStock?: boolean;
            /**
             * Active
             */
            active?: boolean;
            /**
             * Id
             */
            id: string; // uuid
            /**
             * Stock
             */
            stock: /* OutletStock */ OutletStock[];
        }
        /**
         * ItemPage
         */
        export interface ItemPage {
            /**
             * Items
             */
            items: /* ItemSummary */ ItemSummary[];
            /**
             * Nextcursor
             */
            nextCursor: /* Nextcursor */ string | null;
        }
        /**
         * ItemSummary
         */
        export interface ItemSummary {
            /**
             * Id
             */
            id: string; // uuid
            /**
             * Name
             */
            name: string;
            /**
             * Names
             */
            names: {
                [name: string]: string;
            };
            /**
             * Outletid
             */
            outletId: /* Outletid */ string /* uuid */ | null;
            /**
             * Categoryid
             */
            categoryId: /* Categoryid */ string /* uuid */ | null;
            /**
             * Packsize
             */
            packSize: string;
            /**
             * Sku
             */
            sku: /* Sku */ string | null;
            /**
             * Priceminor
             */
            priceMinor: number;
            /**
             * Photourl
             */
            photoUrl: /* Photourl */ string | null;
            /**
             * Durationmin
             */
            durationMin: /* Durationmin */ number | null;
            /**
             * Hasoptions
             */
            hasOptions: boolean;
            /**
             * Trackstock
             */
            trackStock: boolean;
            /**
             * Active
             */
            active: boolean;
            /**
             * Stock
             */
            stock: /* OutletStock */ OutletStock[];
        }
        /**
         * ItemUpdate
         */
        export interface ItemUpdate {
            /**
             * Names
             */
            names?: {
                [name: string]: string;
            };
            /**
             * Priceminor
             */
            priceMinor?: number;
            /**
             * Categoryid
             */
            categoryId?: /* Categoryid */ string /* uuid */ | null;
            /**
             * Description
             */
            description?: string;
            /**
             * Packsize
             */
            packSize?: string;
            /**
             * Sku
             */
            sku?: /* Sku */ string | null;
            /**
             * Taxratebps
             */
            taxRateBps?: /* Taxratebps */ number | null;
            /**
             * Photos
             */
            photos?: [
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?
            ];
            /**
             * Optiongroups
             */
            optionGroups?: [
                /* OptionGroup */ OptionGroup?,
                /* OptionGroup */ OptionGroup?,
                /* OptionGroup */ OptionGroup?,
                /* OptionGroup */ OptionGroup?,
                /* OptionGroup */ OptionGroup?,
                /* OptionGroup */ OptionGroup?,
                /* OptionGroup */ OptionGroup?,
                /* OptionGroup */ OptionGroup?,
                /* OptionGroup */ OptionGroup?,
                /* OptionGroup */ OptionGroup?,
                /* OptionGroup */ OptionGroup?,
                /* OptionGroup */ OptionGroup?,
                /* OptionGroup */ OptionGroup?,
                /* OptionGroup */ OptionGroup?,
                /* OptionGroup */ OptionGroup?,
                /* OptionGroup */ OptionGroup?,
                /* OptionGroup */ OptionGroup?,
                /* OptionGroup */ OptionGroup?,
                /* OptionGroup */ OptionGroup?,
                /* OptionGroup */ OptionGroup?
            ];
            /**
             * Durationmin
             */
            durationMin?: /* Durationmin */ number | null;
            /**
             * Trackstock
             */
            trackStock?: boolean;
            /**
             * Active
             */
            active?: boolean;
            /**
             * Stock
             */
            stock?: [
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?
            ];
        }
        /**
         * LanguageCoverage
         */
        export interface LanguageCoverage {
            /**
             * Lang
             */
            lang: string;
            /**
             * Missingitemcount
             */
            missingItemCount: number;
        }
        /**
         * LineEdit
         */
        export interface LineEdit {
            /**
             * Lineid
             */
            lineId: string; // uuid
            /**
             * Qty
             */
            qty: number;
            /**
             * Replacementitemid
             */
            replacementItemId?: /* Replacementitemid */ string /* uuid */ | null;
        }
        /**
         * LocationBatch
         */
        export interface LocationBatch {
            /**
             * Points
             */
            points: [
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?,
                /* PointInput */ PointInput?
            ];
        }
        /**
         * LocationPermissionInput
         */
        export interface LocationPermissionInput {
            /**
             * Granted
             */
            granted: boolean;
        }
        /**
         * MarketingSummary
         */
        export interface MarketingSummary {
            /**
             * Livepromocount
             */
            livePromoCount: number;
            /**
             * Promousecount
             */
            promoUseCount: number;
            /**
             * Giftcardbalanceminor
             */
            giftCardBalanceMinor: number;
            /**
             * Activebannercount
             */
            activeBannerCount: number;
            /**
             * Subscribercount
             */
            subscriberCount: number;
            /**
             * Segmentcount
             */
            segmentCount: number;
        }
        /**
         * MemberDetail
         */
        export interface MemberDetail {
            /**
             * Id
             */
            id: string; // uuid
            /**
             * Storeid
             */
            storeId: string; // uuid
            /**
             * Userid
             */
            userId: /* Userid */ string /* uuid */ | null;
            /**
             * Outletid
             */
            outletId: /* Outletid */ string /* uuid */ | null;
            /**
             * Email
             */
            email: string;
            /**
             * Name
             */
            name: string;
            /**
             * Phone
             */
            phone: string;
            role: /* Role */ Role;
            /**
             * Perms
             */
            perms: /* Permission */ Permission[];
            status: /* MemberStatus */ MemberStatus;
            /**
             * Invitedat
             */
            invitedAt: /* Invitedat */ string /* date-time */ | null;
        }
        /**
         * MemberInvite
         * A manager needs `outlet_id`, and gets the default permissions unless `perms` is given.
         */
        export interface MemberInvite {
            /**
             * Email
             */
            email: string;
            /**
             * Role
             */
            role: "admin" | "manager" | "agent";
            /**
             * Outletid
             */
            outletId?: /* Outletid */ string /* uuid */ | null;
            /**
             * Name
             */
            name?: string;
            /**
             * Phone
             */
            phone?: string;
            /**
             * Perms
             */
            perms?: /* Perms */ [
                /* Permission */ Permission?,
                /* Permission */ Permission?,
                /* Permission */ Permission?,
                /* Permission */ Permission?,
                /* Permission */ Permission?,
                /* Permission */ Permission?,
                /* Permission */ Permission?,
                /* Permission */ Permission?,
                /* Permission */ Permission?,
                /* Permission */ Permission?,
                /* Permission */ Permission?,
                /* Permission */ Permission?,
                /* Permission */ Permission?,
                /* Permission */ Permission?,
                /* Permission */ Permission?,
                /* Permission */ Permission?,
                /* Permission */ Permission?,
                /* Permission */ Permission?,
                /* Permission */ Permission?,
                /* Permission */ Permission?
            ] | null;
        }
        /**
         * MemberStatus
         */
        export type MemberStatus = "invited" | "active" | "removed";
        /**
         * MemberUpdate
         */
        export interface MemberUpdate {
            /**
             * Role
             */
            role?: "admin" | "manager" | "agent";
            /**
             * Outletid
             */
            outletId?: /* Outletid */ string /* uuid */ | null;
            /**
             * Name
             */
            name?: string;
            /**
             * Phone
             */
            phone?: string;
            /**
             * Perms
             */
            perms?: [
                /* Permission */ Permission?,
                /* Permission */ Permission?,
                /* Permission */ Permission?,
                /* Permission */ Permission?,
                /* Permission */ Permission?,
                /* Permission */ Permission?,
                /* Permission */ Permission?,
                /* Permission */ Permission?,
                /* Permission */ Permission?,
                /* Permission */ Permission?,
                /* Permission */ Permission?,
                /* Permission */ Permission?,
                /* Permission */ Permission?,
                /* Permission */ Permission?,
                /* Permission */ Permission?,
                /* Permission */ Permission?,
                /* Permission */ Permission?,
                /* Permission */ Permission?,
                /* Permission */ Permission?,
                /* Permission */ Permission?
            ];
        }
        /**
         * Membership
         */
        export interface Membership {
            /**
             * Id
             */
            id: string; // uuid
            store: /* StoreSummary */ StoreSummary;
            role: /* Role */ Role;
            /**
             * Outletid
             */
            outletId: /* Outletid */ string /* uuid */ | null;
            /**
             * Permissions
             */
            permissions: /* Permission */ Permission[];
        }
        /**
         * OpeningPeriod
         * Weekday 0 is Monday. A period whose `closes_at` is not after its `opens_at` ends on the next day.
         */
        export interface OpeningPeriod {
            /**
             * Weekday
             */
            weekday: number;
            /**
             * Opensat
             */
            opensAt: string; // ^([01][0-9]|2[0-3]):[0-5][0-9]$
            /**
             * Closesat
             */
            closesAt: string; // ^([01][0-9]|2[0-3]):[0-5][0-9]$
        }
        /**
         * OpeningStatus
         */
        export interface OpeningStatus {
            /**
             * Open
             */
            open: boolean;
            /**
             * Opensat
             */
            opensAt?: /* Opensat */ string /* date-time */ | null;
            /**
             * Closesat
             */
            closesAt?: /* Closesat */ string /* date-time */ | null;
        }
        /**
         * Option
         */
        export interface Option {
            /**
             * Id
             */
            id?: string; // uuid
            /**
             * Names
             */
            names: {
                [name: string]: string;
            };
            /**
             * Priceminor
             */
            priceMinor?: number;
        }
        /**
         * OptionGroup
         */
        export interface OptionGroup {
            /**
             * Id
             */
            id?: string; // uuid
            /**
             * Names
             */
            names: {
                [name: string]: string;
            };
            /**
             * Minselections
             */
            minSelections?: number;
            /**
             * Maxselections
             */
            maxSelections?: number;
            /**
             * Options
             */
            options: [
                /* Option */ Option,
                /* Option */ Option?,
                /* Option */ Option?,
                /* Option */ Option?,
                /* Option */ Option?,
                /* Option */ Option?,
                /* Option */ Option?,
                /* Option */ Option?,
                /* Option */ Option?,
                /* Option */ Option?,
                /* Option */ Option?,
                /* Option */ Option?,
                /* Option */ Option?,
                /* Option */ Option?,
                /* Option */ Option?,
                /* Option */ Option?,
                /* Option */ Option?,
                /* Option */ Option?,
                /* Option */ Option?,
                /* Option */ Option?,
                /* Option */ Option?,
                /* Option */ Option?,
                /* Option */ Option?,
                /* Option */ Option?,
                /* Option */ Option?,
                /* Option */ Option?,
                /* Option */ Option?,
                /* Option */ Option?,
                /* Option */ Option?,
                /* Option */ Option?,
                /* Option */ Option?,
                /* Option */ Option?,
                /* Option */ Option?,
                /* Option */ Option?,
                /* Option */ Option?,
                /* Option */ Option?,
                /* Option */ Option?,
                /* Option */ Option?,
                /* Option */ Option?,
                /* Option */ Option?,
                /* Option */ Option?,
                /* Option */ Option?,
                /* Option */ Option?,
                /* Option */ Option?,
                /* Option */ Option?,
                /* Option */ Option?,
                /* Option */ Option?,
                /* Option */ Option?,
                /* Option */ Option?,
                /* Option */ Option?
            ];
        }
        /**
         * OrderAction
         */
        export type OrderAction = "accept" | "reject" | "ready" | "assign" | "pickup" | "deliver" | "fail" | "retry" | "edit_lines" | "cancel" | "refund" | "pay";
        /**
         * OrderDetail
         */
        export interface OrderDetail {
            /**
             * Itemcount
             */
            itemCount: number;
            /**
             * Subtotalminor
             */
            subtotalMinor: number;
            /**
             * Discountminor
             */
            discountMinor: number;
            /**
             * Deliveryfeeminor
             */
            deliveryFeeMinor: number;
            /**
             * Totalminor
             */
            totalMinor: number;
            /**
             * Taxminor
             */
            taxMinor: number;
            /**
             * Giftcardminor
             */
            giftCardMinor: number;
            /**
             * Amountdueminor
             */
            amountDueMinor: number;
            /**
             * Promocode
             */
            promoCode: /* Promocode */ string | null;
            /**
             * Id
             */
            id: string; // uuid
            /**
             * Number
             */
            number: number;
            /**
             * Revision
             */
            revision: number;
            /**
             * Outletid
             */
            outletId: string; // uuid
            status: /* OrderStatus */ OrderStatus;
            paymentMethod: /* PaymentMethod */ PaymentMethod;
            paymentState: /* PaymentState */ PaymentState;
            /**
             * Customername
             */
            customerName: string;
            /**
             * Photourls
             */
            photoUrls: string[];
            /**
             * Timezone
             */
            timeZone: string;
            /**
             * Slotstart
             */
            slotStart: /* Slotstart */ string /* date-time */ | null;
            /**
             * Slotend
             */
            slotEnd: /* Slotend */ string /* date-time */ | null;
            /**
             * Promisedat
             */
            promisedAt: string; // date-time
            /**
             * Createdat
             */
            createdAt: string; // date-time
            /**
             * Storeid
             */
            storeId: string; // uuid
            /**
             * Customerid
             */
            customerId: string; // uuid
            fulfillmentType: /* FulfillmentType */ FulfillmentType;
            /**
             * Lines
             */
            lines: /* OrderLineDetail */ OrderLineDetail[];
            task: /* TaskSummary */ TaskSummary | null;
            /**
             * Customeractions
             */
            customerActions: /* OrderAction */ OrderAction[];
            /**
             * Note
             */
            note: string;
            /**
             * Rejectreason
             */
            rejectReason: /* Rejectreason */ string | null;
            /**
             * Cancelreason
             */
            cancelReason: /* Cancelreason */ string | null;
            /**
             * Refundedminor
             */
            refundedMinor: number;
            /**
             * Lastpaymentstatus
             */
            lastPaymentStatus: /* Lastpaymentstatus */ string | null;
            /**
             * Paymentdeadline
             */
            paymentDeadline: /* Paymentdeadline */ string /* date-time */ | null;
            /**
             * Gatewayref
             */
            gatewayRef: /* Gatewayref */ string | null;
            /**
             * Outletname
             */
            outletName: string;
            /**
             * Customerphone
             */
            customerPhone: string;
            /**
             * Addressid
             */
            addressId: /* Addressid */ string /* uuid */ | null;
            /**
             * Addressline
             */
            addressLine: string;
            /**
             * Addresslat
             */
            addressLat: number;
            /**
             * Addresslon
             */
            addressLon: number;
            /**
             * Addressapproximate
             */
            addressApproximate: boolean;
            /**
             * Addressinstructions
             */
            addressInstructions: string;
            /**
             * Distancekm
             */
            distanceKm: number;
            /**
             * Returnslotstart
             */
            returnSlotStart: /* Returnslotstart */ string /* date-time */ | null;
            /**
             * Returnslotend
             */
            returnSlotEnd: /* Returnslotend */ string /* date-time */ | null;
            /**
             * Acceptedat
             */
            acceptedAt: /* Acceptedat */ string /* date-time */ | null;
            /**
             * Readyat
             */
            readyAt: /* Readyat */ string /* date-time */ | null;
            /**
             * Deliveredat
             */
            deliveredAt: /* Deliveredat */ string /* date-time */ | null;
            /**
             * Staffactions
             */
            staffActions: /* OrderAction */ OrderAction[];
            /**
             * Customerordercount
             */
            customerOrderCount: number;
        }
        /**
         * OrderLineDetail
         */
        export interface OrderLineDetail {
            /**
             * Id
             */
            id: string; // uuid
            /**
             * Itemid
             */
            itemId: string; // uuid
            /**
             * Name
             */
            name: string;
            /**
             * Names
             */
            names: {
                [name: string]: string;
            };
            /**
             * Packsize
             */
            packSize: string;
            /**
             * Photourl
             */
            photoUrl: /* Photourl */ string | null;
            /**
             * Options
             */
            options: /* Option */ Option[];
            /**
             * Note
             */
            note: string;
            /**
             * Durationmin
             */
            durationMin: /* Durationmin */ number | null;
            /**
             * Qty
             */
            qty: number;
            /**
             * Priceminor
             */
            priceMinor: number;
            /**
             * Totalminor
             */
            totalMinor: number;
        }
        /**
         * OrderStatus
         */
        export type OrderStatus = "placed" | "accepted" | "ready" | "out_for_delivery" | "delivered" | "rejected" | "cancelled";
        /**
         * OrderSummary
         * A row of an order list. Each field is a column of `orders`.
         */
        export interface OrderSummary {
            /**
             * Id
             */
            id: string; // uuid
            /**
             * Number
             */
            number: number;
            /**
             * Revision
             */
            revision: number;
            /**
             * Outletid
             */
            outletId: string; // uuid
            status: /* OrderStatus */ OrderStatus;
            paymentMethod: /* PaymentMethod */ PaymentMethod;
            paymentState: /* PaymentState */ PaymentState;
            /**
             * Customername
             */
            customerName: string;
            /**
             * Itemcount
             */
            itemCount: number;
            /**
             * Photourls
             */
            photoUrls: string[];
            /**
             * Totalminor
             */
            totalMinor: number;
            /**
             * Timezone
             */
            timeZone: string;
            /**
             * Slotstart
             */
            slotStart: /* Slotstart */ string /* date-time */ | null;
            /**
             * Slotend
             */
            slotEnd: /* Slotend */ string /* date-time */ | null;
            /**
             * Promisedat
             */
            promisedAt: string; // date-time
            /**
             * Createdat
             */
            createdAt: string; // date-time
        }
        /**
         * OrderTracking
         */
        export interface OrderTracking {
            /**
             * Orderid
             */
            orderId: string; // uuid
            outlet: /* Position */ Position | null;
            agent: /* TimedPosition */ TimedPosition | null;
            /**
             * Distancekm
             */
            distanceKm: /* Distancekm */ number | null;
            /**
             * Etamin
             */
            etaMin: /* Etamin */ number | null;
        }
        /**
         * OutletCreate
         * `name`, `region` and `time_zone` default to those of the nearest place.
         */
        export interface OutletCreate {
            /**
             * Address
             */
            address: string;
            /**
             * Lat
             */
            lat: number;
            /**
             * Lon
             */
            lon: number;
            /**
             * Approximate
             */
            approximate?: boolean;
            /**
             * Instructions
             */
            instructions?: string;
            /**
             * Phone
             */
            phone?: string;
            /**
             * Name
             */
            name?: /* Name */ string | null;
            /**
             * Region
             */
            region?: /* Region */ string | null;
            /**
             * Timezone
             */
            timeZone?: /* Timezone */ string | null;
            /**
             * Deliveryradiuskm
             */
            deliveryRadiusKm?: number;
            /**
             * Deliveryfeeminor
             */
            deliveryFeeMinor?: number;
            /**
             * Minorderminor
             */
            minOrderMinor?: number;
            /**
             * Freedeliverythresholdminor
             */
            freeDeliveryThresholdMinor?: /* Freedeliverythresholdminor */ number | null;
            /**
             * Autodispatch
             */
            autoDispatch?: boolean;
            /**
             * Description
             */
            description?: string;
            /**
             * Imageurl
             */
            imageUrl?: /* Imageurl */ string /* ^(/uploads/[0-9a-f]{32}\.webp|https://\S+)$ */ | null;
            /**
             * Commissionratebps
             */
            commissionRateBps?: number;
            /**
             * Hours
             */
            hours?: /* Hours */ [
                /**
                 * OpeningPeriod
                 * Weekday 0 is Monday. A period whose `closes_at` is not after its `opens_at` ends on the next day.
                 */
                OpeningPeriod?,
                /**
                 * OpeningPeriod
                 * Weekday 0 is Monday. A period whose `closes_at` is not after its `opens_at` ends on the next day.
                 */
                OpeningPeriod?,
                /**
                 * OpeningPeriod
                 * Weekday 0 is Monday. A period whose `closes_at` is not after its `opens_at` ends on the next day.
                 */
                OpeningPeriod?,
                /**
                 * OpeningPeriod
                 * Weekday 0 is Monday. A period whose `closes_at` is not after its `opens_at` ends on the next day.
                 */
                OpeningPeriod?,
                /**
                 * OpeningPeriod
                 * Weekday 0 is Monday. A period whose `closes_at` is not after its `opens_at` ends on the next day.
                 */
                OpeningPeriod?,
                /**
                 * OpeningPeriod
                 * Weekday 0 is Monday. A period whose `closes_at` is not after its `opens_at` ends on the next day.
                 */
                OpeningPeriod?,
                /**
                 * OpeningPeriod
                 * Weekday 0 is Monday. A period whose `closes_at` is not after its `opens_at` ends on the next day.
                 */
                OpeningPeriod?,
                /**
                 * OpeningPeriod
                 * Weekday 0 is Monday. A period whose `closes_at` is not after its `opens_at` ends on the next day.
                 */
                OpeningPeriod?,
                /**
                 * OpeningPeriod
                 * Weekday 0 is Monday. A period whose `closes_at` is not after its `opens_at` ends on the next day.
                 */
                OpeningPeriod?,
                /**
                 * OpeningPeriod
                 * Weekday 0 is Monday. A period whose `closes_at` is not after its `opens_at` ends on the next day.
                 */
                OpeningPeriod?,
                /**
                 * OpeningPeriod
                 * Weekday 0 is Monday. A period whose `closes_at` is not after its `opens_at` ends on the next day.
                 */
                OpeningPeriod?,
                /**
                 * OpeningPeriod
                 * Weekday 0 is Monday. A period whose `closes_at` is not after its `opens_at` ends on the next day.
                 */
                OpeningPeriod?,
                /**
                 * OpeningPeriod
                 * Weekday 0 is Monday. A period whose `closes_at` is not after its `opens_at` ends on the next day.
                 */
                OpeningPeriod?,
                /**
                 * OpeningPeriod
                 * Weekday 0 is Monday. A period whose `closes_at` is not after its `opens_at` ends on the next day.
                 */
                OpeningPeriod?,
                /**
                 * OpeningPeriod
                 * Weekday 0 is Monday. A period whose `closes_at` is not after its `opens_at` ends on the next day.
                 */
                OpeningPeriod?,
                /**
                 * OpeningPeriod
                 * Weekday 0 is Monday. A period whose `closes_at` is not after its `opens_at` ends on the next day.
                 */
                OpeningPeriod?,
                /**
                 * OpeningPeriod
                 * Weekday 0 is Monday. A period whose `closes_at` is not after its `opens_at` ends on the next day.
                 */
                OpeningPeriod?,
                /**
                 * OpeningPeriod
                 * Weekday 0 is Monday. A period whose `closes_at` is not after its `opens_at` ends on the next day.
                 */
                OpeningPeriod?,
                /**
                 * OpeningPeriod
                 * Weekday 0 is Monday. A period whose `closes_at` is not after its `opens_at` ends on the next day.
                 */
                OpeningPeriod?,
                /**
                 * OpeningPeriod
                 * Weekday 0 is Monday. A period whose `closes_at` is not after its `opens_at` ends on the next day.
                 */
                OpeningPeriod?,
                /**
                 * OpeningPeriod
                 * Weekday 0 is Monday. A period whose `closes_at` is not after its `opens_at` ends on the next day.
                 */
                OpeningPeriod?,
                /**
                 * OpeningPeriod
                 * Weekday 0 is Monday. A period whose `closes_at` is not after its `opens_at` ends on the next day.
                 */
                OpeningPeriod?,
                /**
                 * OpeningPeriod
                 * Weekday 0 is Monday. A period whose `closes_at` is not after its `opens_at` ends on the next day.
                 */
                OpeningPeriod?,
                /**
                 * OpeningPeriod
                 * Weekday 0 is Monday. A period whose `closes_at` is not after its `opens_at` ends on the next day.
                 */
                OpeningPeriod?,
                /**
                 * OpeningPeriod
                 * Weekday 0 is Monday. A period whose `closes_at` is not after its `opens_at` ends on the next day.
                 */
                OpeningPeriod?,
                /**
                 * OpeningPeriod
                 * Weekday 0 is Monday. A period whose `closes_at` is not after its `opens_at` ends on the next day.
                 */
                OpeningPeriod?,
                /**
                 * OpeningPeriod
                 * Weekday 0 is Monday. A period whose `closes_at` is not after its `opens_at` ends on the next day.
                 */
                OpeningPeriod?,
                /**
                 * OpeningPeriod
                 * Weekday 0 is Monday. A period whose `closes_at` is not after its `opens_at` ends on the next day.
                 */
                OpeningPeriod?
            ] | null;
        }
        /**
         * OutletDetail
         */
        export interface OutletDetail {
            /**
             * Id
             */
            id: string; // uuid
            /**
             * Name
             */
            name: string;
            /**
             * Description
             */
            description: string;
            /**
             * Imageurl
             */
            imageUrl: /* Imageurl */ string | null;
            /**
             * Address
             */
            address: string;
            /**
             * Lat
             */
            lat: number;
            /**
             * Lon
             */
            lon: number;
            /**
             * Phone
             */
            phone: string;
            /**
             * Region
             */
            region: string;
            /**
             * Timezone
             */
            timeZone: string;
            /**
             * Deliveryradiuskm
             */
            deliveryRadiusKm: number;
            /**
             * Deliveryfeeminor
             */
            deliveryFeeMinor: number;
            /**
             * Freedeliverythresholdminor
             */
            freeDeliveryThresholdMinor: /* Freedeliverythresholdminor */ number | null;
            /**
             * Minorderminor
             */
            minOrderMinor: number;
            /**
             * Preparationmin
             */
            preparationMin: number;
            /**
             * Hours
             */
            hours: /* Hours */ /**
             * OpeningPeriod
             * Weekday 0 is Monday. A period whose `closes_at` is not after its `opens_at` ends on the next day.
             */
            OpeningPeriod[] | null;
            /**
             * Paused
             */
            paused: boolean;
            openingStatus: /* OpeningStatus */ OpeningStatus;
            /**
             * Active
             */
            active: boolean;
            /**
             * Approximate
             */
            approximate: boolean;
            /**
             * Instructions
             */
            instructions: string;
            /**
             * Closeddates
             */
            closedDates: string[];
            /**
             * Slotlengthmin
             */
            slotLengthMin: number;
            /**
             * Slotcapacity
             */
            slotCapacity: /* Slotcapacity */ number | null;
            /**
             * Turnaroundhours
             */
            turnaroundHours: number;
            /**
             * Commissionratebps
             */
            commissionRateBps: number;
            /**
             * Autodispatch
             */
            autoDispatch: boolean;
        }
        /**
         * OutletPause
         */
        export interface OutletPause {
            /**
             * Paused
             */
            paused: boolean;
        }
        /**
         * OutletStock
         */
        export interface OutletStock {
            /**
             * Outletid
             */
            outletId: string; // uuid
            /**
             * Qty
             */
            qty: number;
            /**
             * Reservedqty
             */
            reservedQty: number;
            /**
             * Markedsoldout
             */
            markedSoldOut: boolean;
        }
        /**
         * OutletUpdate
         */
        export interface OutletUpdate {
            /**
             * Name
             */
            name?: string;
            /**
             * Address
             */
            address?: string;
            /**
             * Lat
             */
            lat?: number;
            /**
             * Lon
             */
            lon?: number;
            /**
             * Approximate
             */
            approximate?: boolean;
            /**
             * Instructions
             */
            instructions?: string;
            /**
             * Phone
             */
            phone?: string;
            /**
             * Region
             */
            region?: string;
            /**
             * Timezone
             */
            timeZone?: string;
            /**
             * Active
             */
            active?: boolean;
            /**
             * Deliveryradiuskm
             */
            deliveryRadiusKm?: number;
            /**
             * Deliveryfeeminor
             */
            deliveryFeeMinor?: number;
            /**
             * Minorderminor
             */
            minOrderMinor?: number;
            /**
             * Freedeliverythresholdminor
             */
            freeDeliveryThresholdMinor?: /* Freedeliverythresholdminor */ number | null;
            /**
             * Autodispatch
             */
            autoDispatch?: boolean;
            /**
             * Description
             */
            description?: string;
            /**
             * Imageurl
             */
            imageUrl?: /* Imageurl */ string /* ^(/uploads/[0-9a-f]{32}\.webp|https://\S+)$ */ | null;
            /**
             * Commissionratebps
             */
            commissionRateBps?: number;
            /**
             * Hours
             */
            hours?: /* Hours */ [
                /**
                 * OpeningPeriod
                 * Weekday 0 is Monday. A period whose `closes_at` is not after its `opens_at` ends on the next day.
                 */
                OpeningPeriod?,
                /**
                 * OpeningPeriod
                 * Weekday 0 is Monday. A period whose `closes_at` is not after its `opens_at` ends on the next day.
                 */
                OpeningPeriod?,
                /**
                 * OpeningPeriod
                 * Weekday 0 is Monday. A period whose `closes_at` is not after its `opens_at` ends on the next day.
                 */
                OpeningPeriod?,
                /**
                 * OpeningPeriod
                 * Weekday 0 is Monday. A period whose `closes_at` is not after its `opens_at` ends on the next day.
                 */
                OpeningPeriod?,
                /**
                 * OpeningPeriod
                 * Weekday 0 is Monday. A period whose `closes_at` is not after its `opens_at` ends on the next day.
                 */
                OpeningPeriod?,
                /**
                 * OpeningPeriod
                 * Weekday 0 is Monday. A period whose `closes_at` is not after its `opens_at` ends on the next day.
                 */
                OpeningPeriod?,
                /**
                 * OpeningPeriod
                 * Weekday 0 is Monday. A period whose `closes_at` is not after its `opens_at` ends on the next day.
                 */
                OpeningPeriod?,
                /**
                 * OpeningPeriod
                 * Weekday 0 is Monday. A period whose `closes_at` is not after its `opens_at` ends on the next day.
                 */
                OpeningPeriod?,
                /**
                 * OpeningPeriod
                 * Weekday 0 is Monday. A period whose `closes_at` is not after its `opens_at` ends on the next day.
                 */
                OpeningPeriod?,
                /**
                 * OpeningPeriod
                 * Weekday 0 is Monday. A period whose `closes_at` is not after its `opens_at` ends on the next day.
                 */
                OpeningPeriod?,
                /**
                 * OpeningPeriod
                 * Weekday 0 is Monday. A period whose `closes_at` is not after its `opens_at` ends on the next day.
                 */
                OpeningPeriod?,
                /**
                 * OpeningPeriod
                 * Weekday 0 is Monday. A period whose `closes_at` is not after its `opens_at` ends on the next day.
                 */
                OpeningPeriod?,
                /**
                 * OpeningPeriod
                 * Weekday 0 is Monday. A period whose `closes_at` is not after its `opens_at` ends on the next day.
                 */
                OpeningPeriod?,
                /**
                 * OpeningPeriod
                 * Weekday 0 is Monday. A period whose `closes_at` is not after its `opens_at` ends on the next day.
                 */
                OpeningPeriod?,
                /**
                 * OpeningPeriod
                 * Weekday 0 is Monday. A period whose `closes_at` is not after its `opens_at` ends on the next day.
                 */
                OpeningPeriod?,
                /**
                 * OpeningPeriod
                 * Weekday 0 is Monday. A period whose `closes_at` is not after its `opens_at` ends on the next day.
                 */
                OpeningPeriod?,
                /**
                 * OpeningPeriod
                 * Weekday 0 is Monday. A period whose `closes_at` is not after its `opens_at` ends on the next day.
                 */
                OpeningPeriod?,
                /**
                 * OpeningPeriod
                 * Weekday 0 is Monday. A period whose `closes_at` is not after its `opens_at` ends on the next day.
                 */
                OpeningPeriod?,
                /**
                 * OpeningPeriod
                 * Weekday 0 is Monday. A period whose `closes_at` is not after its `opens_at` ends on the next day.
                 */
                OpeningPeriod?,
                /**
                 * OpeningPeriod
                 * Weekday 0 is Monday. A period whose `closes_at` is not after its `opens_at` ends on the next day.
                 */
                OpeningPeriod?,
                /**
                 * OpeningPeriod
                 * Weekday 0 is Monday. A period whose `closes_at` is not after its `opens_at` ends on the next day.
                 */
                OpeningPeriod?,
                /**
                 * OpeningPeriod
                 * Weekday 0 is Monday. A period whose `closes_at` is not after its `opens_at` ends on the next day.
                 */
                OpeningPeriod?,
                /**
                 * OpeningPeriod
                 * Weekday 0 is Monday. A period whose `closes_at` is not after its `opens_at` ends on the next day.
                 */
                OpeningPeriod?,
                /**
                 * OpeningPeriod
                 * Weekday 0 is Monday. A period whose `closes_at` is not after its `opens_at` ends on the next day.
                 */
                OpeningPeriod?,
                /**
                 * OpeningPeriod
                 * Weekday 0 is Monday. A period whose `closes_at` is not after its `opens_at` ends on the next day.
                 */
                OpeningPeriod?,
                /**
                 * OpeningPeriod
                 * Weekday 0 is Monday. A period whose `closes_at` is not after its `opens_at` ends on the next day.
                 */
                OpeningPeriod?,
                /**
                 * OpeningPeriod
                 * Weekday 0 is Monday. A period whose `closes_at` is not after its `opens_at` ends on the next day.
                 */
                OpeningPeriod?,
                /**
                 * OpeningPeriod
                 * Weekday 0 is Monday. A period whose `closes_at` is not after its `opens_at` ends on the next day.
                 */
                OpeningPeriod?
            ] | null;
            /**
             * Closeddates
             */
            closedDates?: [
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?
            ];
            /**
             * Paused
             */
            paused?: boolean;
            /**
             * Preparationmin
             */
            preparationMin?: number;
            /**
             * Slotlengthmin
             */
            slotLengthMin?: number;
            /**
             * Slotcapacity
             */
            slotCapacity?: /* Slotcapacity */ number | null;
            /**
             * Turnaroundhours
             */
            turnaroundHours?: number;
        }
        /**
         * Page[AddressDetail]
         */
        export interface PageAddressDetail {
            /**
             * Items
             */
            items: /* AddressDetail */ AddressDetail[];
            /**
             * Nextcursor
             */
            nextCursor?: /* Nextcursor */ string /* uuid */ | null;
        }
        /**
         * Page[AgentDetail]
         */
        export interface PageAgentDetail {
            /**
             * Items
             */
            items: /* AgentDetail */ AgentDetail[];
            /**
             * Nextcursor
             */
            nextCursor?: /* Nextcursor */ string /* uuid */ | null;
        }
        /**
         * Page[AgentTrail]
         */
        export interface PageAgentTrail {
            /**
             * Items
             */
            items: /* AgentTrail */ AgentTrail[];
            /**
             * Nextcursor
             */
            nextCursor?: /* Nextcursor */ string /* uuid */ | null;
        }
        /**
         * Page[AlertDetail]
         */
        export interface PageAlertDetail {
            /**
             * Items
             */
            items: /* AlertDetail */ AlertDetail[];
            /**
             * Nextcursor
             */
            nextCursor?: /* Nextcursor */ string /* uuid */ | null;
        }
        /**
         * Page[BannerDetail]
         */
        export interface PageBannerDetail {
            /**
             * Items
             */
            items: /* BannerDetail */ BannerDetail[];
            /**
             * Nextcursor
             */
            nextCursor?: /* Nextcursor */ string /* uuid */ | null;
        }
        /**
         * Page[CampaignDetail]
         */
        export interface PageCampaignDetail {
            /**
             * Items
             */
            items: /* CampaignDetail */ CampaignDetail[];
            /**
             * Nextcursor
             */
            nextCursor?: /* Nextcursor */ string /* uuid */ | null;
        }
        /**
         * Page[CategorySummary]
         */
        export interface PageCategorySummary {
            /**
             * Items
             */
            items: /* CategorySummary */ CategorySummary[];
            /**
             * Nextcursor
             */
            nextCursor?: /* Nextcursor */ string /* uuid */ | null;
        }
        /**
         * Page[ChatMessageDetail]
         */
        export interface PageChatMessageDetail {
            /**
             * Items
             */
            items: /* ChatMessageDetail */ ChatMessageDetail[];
            /**
             * Nextcursor
             */
            nextCursor?: /* Nextcursor */ string /* uuid */ | null;
        }
        /**
         * Page[ChatReadState]
         */
        export interface PageChatReadState {
            /**
             * Items
             */
            items: /* ChatReadState */ ChatReadState[];
            /**
             * Nextcursor
             */
            nextCursor?: /* Nextcursor */ string /* uuid */ | null;
        }
        /**
         * Page[ChatThreadSummary]
         */
        export interface PageChatThreadSummary {
            /**
             * Items
             */
            items: /* ChatThreadSummary */ ChatThreadSummary[];
            /**
             * Nextcursor
             */
            nextCursor?: /* Nextcursor */ string /* uuid */ | null;
        }
        /**
         * Page[Currency]
         */
        export interface PageCurrency {
            /**
             * Items
             */
            items: /* Currency */ Currency[];
            /**
             * Nextcursor
             */
            nextCursor?: /* Nextcursor */ string /* uuid */ | null;
        }
        /**
         * Page[CustomerSummary]
         */
        export interface PageCustomerSummary {
            /**
             * Items
             */
            items: /* CustomerSummary */ CustomerSummary[];
            /**
             * Nextcursor
             */
            nextCursor?: /* Nextcursor */ string /* uuid */ | null;
        }
        /**
         * Page[DeletionBlocker]
         */
        export interface PageDeletionBlocker {
            /**
             * Items
             */
            items: /* DeletionBlocker */ DeletionBlocker[];
            /**
             * Nextcursor
             */
            nextCursor?: /* Nextcursor */ string /* uuid */ | null;
        }
        /**
         * Page[GiftCardDetail]
         */
        export interface PageGiftCardDetail {
            /**
             * Items
             */
            items: /* GiftCardDetail */ GiftCardDetail[];
            /**
             * Nextcursor
             */
            nextCursor?: /* Nextcursor */ string /* uuid */ | null;
        }
        /**
         * Page[InboxMessageDetail]
         */
        export interface PageInboxMessageDetail {
            /**
             * Items
             */
            items: /* InboxMessageDetail */ InboxMessageDetail[];
            /**
             * Nextcursor
             */
            nextCursor?: /* Nextcursor */ string /* uuid */ | null;
        }
        /**
         * Page[Invite]
         */
        export interface PageInvite {
            /**
             * Items
             */
            items: /**
             * Invite
             * What the invited person sees. `id` is the member's.
             */
            Invite[];
            /**
             * Nextcursor
             */
            nextCursor?: /* Nextcursor */ string /* uuid */ | null;
        }
        /**
         * Page[LanguageCoverage]
         */
        export interface PageLanguageCoverage {
            /**
             * Items
             */
            items: /* LanguageCoverage */ LanguageCoverage[];
            /**
             * Nextcursor
             */
            nextCursor?: /* Nextcursor */ string /* uuid */ | null;
        }
        /**
         * Page[MemberDetail]
         */
        export interface PageMemberDetail {
            /**
             * Items
             */
            items: /* MemberDetail */ MemberDetail[];
            /**
             * Nextcursor
             */
            nextCursor?: /* Nextcursor */ string /* uuid */ | null;
        }
        /**
         * Page[OrderSummary]
         */
        export interface PageOrderSummary {
            /**
             * Items
             */
            items: /**
             * OrderSummary
             * A row of an order list. Each field is a column of `orders`.
             */
            OrderSummary[];
            /**
             * Nextcursor
             */
            nextCursor?: /* Nextcursor */ string /* uuid */ | null;
        }
        /**
         * Page[OutletDetail]
         */
        export interface PageOutletDetail {
            /**
             * Items
             */
            items: /* OutletDetail */ OutletDetail[];
            /**
             * Nextcursor
             */
            nextCursor?: /* Nextcursor */ string /* uuid */ | null;
        }
        /**
         * Page[PlaceDetail]
         */
        export interface PagePlaceDetail {
            /**
             * Items
             */
            items: /* PlaceDetail */ PlaceDetail[];
            /**
             * Nextcursor
             */
            nextCursor?: /* Nextcursor */ string /* uuid */ | null;
        }
        /**
         * Page[PlanDetail]
         */
        export interface PagePlanDetail {
            /**
             * Items
             */
            items: /* PlanDetail */ PlanDetail[];
            /**
             * Nextcursor
             */
            nextCursor?: /* Nextcursor */ string /* uuid */ | null;
        }
        /**
         * Page[PlanSummary]
         */
        export interface PagePlanSummary {
            /**
             * Items
             */
            items: /* PlanSummary */ PlanSummary[];
            /**
             * Nextcursor
             */
            nextCursor?: /* Nextcursor */ string /* uuid */ | null;
        }
        /**
         * Page[PromoSummary]
         */
        export interface PagePromoSummary {
            /**
             * Items
             */
            items: /* PromoSummary */ PromoSummary[];
            /**
             * Nextcursor
             */
            nextCursor?: /* Nextcursor */ string /* uuid */ | null;
        }
        /**
         * Page[RatingDetail]
         */
        export interface PageRatingDetail {
            /**
             * Items
             */
            items: /* RatingDetail */ RatingDetail[];
            /**
             * Nextcursor
             */
            nextCursor?: /* Nextcursor */ string /* uuid */ | null;
        }
        /**
         * Page[Redemption]
         */
        export interface PageRedemption {
            /**
             * Items
             */
            items: /**
             * Redemption
             * An order that used a promo or a gift card. `id` is the order's.
             */
            Redemption[];
            /**
             * Nextcursor
             */
            nextCursor?: /* Nextcursor */ string /* uuid */ | null;
        }
        /**
         * Page[RefundDetail]
         */
        export interface PageRefundDetail {
            /**
             * Items
             */
            items: /* RefundDetail */ RefundDetail[];
            /**
             * Nextcursor
             */
            nextCursor?: /* Nextcursor */ string /* uuid */ | null;
        }
        /**
         * Page[ScheduleEntry]
         */
        export interface PageScheduleEntry {
            /**
             * Items
             */
            items: /* ScheduleEntry */ ScheduleEntry[];
            /**
             * Nextcursor
             */
            nextCursor?: /* Nextcursor */ string /* uuid */ | null;
        }
        /**
         * Page[SegmentDetail]
         */
        export interface PageSegmentDetail {
            /**
             * Items
             */
            items: /* SegmentDetail */ SegmentDetail[];
            /**
             * Nextcursor
             */
            nextCursor?: /* Nextcursor */ string /* uuid */ | null;
        }
        /**
         * Page[Slot]
         */
        export interface PageSlot {
            /**
             * Items
             */
            items: /* Slot */ Slot[];
            /**
             * Nextcursor
             */
            nextCursor?: /* Nextcursor */ string /* uuid */ | null;
        }
        /**
         * Page[StockDetail]
         */
        export interface PageStockDetail {
            /**
             * Items
             */
            items: /* StockDetail */ StockDetail[];
            /**
             * Nextcursor
             */
            nextCursor?: /* Nextcursor */ string /* uuid */ | null;
        }
        /**
         * Page[StoreListing]
         */
        export interface PageStoreListing {
            /**
             * Items
             */
            items: /* StoreListing */ StoreListing[];
            /**
             * Nextcursor
             */
            nextCursor?: /* Nextcursor */ string /* uuid */ | null;
        }
        /**
         * Page[StorefrontBanner]
         */
        export interface PageStorefrontBanner {
            /**
             * Items
             */
            items: /* StorefrontBanner */ StorefrontBanner[];
            /**
             * Nextcursor
             */
            nextCursor?: /* Nextcursor */ string /* uuid */ | null;
        }
        /**
         * Page[StorefrontCategory]
         */
        export interface PageStorefrontCategory {
            /**
             * Items
             */
            items: /* StorefrontCategory */ StorefrontCategory[];
            /**
             * Nextcursor
             */
            nextCursor?: /* Nextcursor */ string /* uuid */ | null;
        }
        /**
         * Page[StorefrontItem]
         */
        export interface PageStorefrontItem {
            /**
             * Items
             */
            items: /* StorefrontItem */ StorefrontItem[];
            /**
             * Nextcursor
             */
            nextCursor?: /* Nextcursor */ string /* uuid */ | null;
        }
        /**
         * Page[Subscriber]
         */
        export interface PageSubscriber {
            /**
             * Items
             */
            items: /**
             * Subscriber
             * A subscription as staff see it.
             */
            Subscriber[];
            /**
             * Nextcursor
             */
            nextCursor?: /* Nextcursor */ string /* uuid */ | null;
        }
        /**
         * Page[SubscriptionDetail]
         */
        export interface PageSubscriptionDetail {
            /**
             * Items
             */
            items: /* SubscriptionDetail */ SubscriptionDetail[];
            /**
             * Nextcursor
             */
            nextCursor?: /* Nextcursor */ string /* uuid */ | null;
        }
        /**
         * Page[TaskListItem]
         */
        export interface PageTaskListItem {
            /**
             * Items
             */
            items: /* TaskListItem */ TaskListItem[];
            /**
             * Nextcursor
             */
            nextCursor?: /* Nextcursor */ string /* uuid */ | null;
        }
        /**
         * Page[TimeZoneOption]
         */
        export interface PageTimeZoneOption {
            /**
             * Items
             */
            items: /* TimeZoneOption */ TimeZoneOption[];
            /**
             * Nextcursor
             */
            nextCursor?: /* Nextcursor */ string /* uuid */ | null;
        }
        /**
         * Page[VendorPreview]
         */
        export interface PageVendorPreview {
            /**
             * Items
             */
            items: /**
             * VendorPreview
             * An outlet that has items to sell, with the photos of its first ones.
             */
            VendorPreview[];
            /**
             * Nextcursor
             */
            nextCursor?: /* Nextcursor */ string /* uuid */ | null;
        }
        /**
         * Palette
         */
        export type Palette = "purple" | "green" | "teal" | "blue" | "pink" | "red" | "orange" | "charcoal";
        /**
         * PaymentMethod
         */
        export type PaymentMethod = "card" | "cash";
        /**
         * PaymentSettings
         */
        export interface PaymentSettings {
            /**
             * Gateways
             */
            gateways: /* GatewayDetail */ GatewayDetail[];
            connection: /* ConnectionDetail */ ConnectionDetail | null;
        }
        /**
         * PaymentStart
         */
        export interface PaymentStart {
            order: /**
             * CustomerOrder
             * An order as its customer sees it. A route with this return type sends no other field of an `OrderDetail`.
             */
            CustomerOrder;
            /**
             * Paymenturl
             */
            paymentUrl?: /* Paymenturl */ string | null;
            /**
             * Returnurl
             */
            returnUrl?: /* Returnurl */ string | null;
        }
        /**
         * PaymentState
         */
        export type PaymentState = "pending" | "paid" | "failed" | "refunded";
        /**
         * Permission
         */
        export type Permission = "manage_orders" | "manage_stock" | "manage_delivery" | "reply_to_chat" | "issue_refunds" | "view_reports" | "manage_catalog" | "manage_store" | "view_dashboard" | "perform_delivery";
        /**
         * PlaceDetail
         */
        export interface PlaceDetail {
            /**
             * Label
             */
            label: string;
            /**
             * Lat
             */
            lat: number;
            /**
             * Lon
             */
            lon: number;
            /**
             * Approximate
             */
            approximate: boolean;
            /**
             * Region
             */
            region: string;
            /**
             * Timezone
             */
            timeZone: string;
            /**
             * Currency
             */
            currency: /* Currency */ string | null;
        }
        /**
         * PlanCreate
         */
        export interface PlanCreate {
            /**
             * Itemid
             */
            itemId: string; // uuid
            /**
             * Intervaldays
             */
            intervalDays: number;
            /**
             * Priceminor
             */
            priceMinor: number;
        }
        /**
         * PlanDetail
         */
        export interface PlanDetail {
            /**
             * Id
             */
            id: string; // uuid
            /**
             * Itemid
             */
            itemId: /* Itemid */ string /* uuid */ | null;
            /**
             * Itemnames
             */
            itemNames: {
                [name: string]: string;
            };
            /**
             * Photourl
             */
            photoUrl: /* Photourl */ string | null;
            /**
             * Intervaldays
             */
            intervalDays: number;
            /**
             * Priceminor
             */
            priceMinor: number;
            /**
             * Active
             */
            active: boolean;
            /**
             * Itempriceminor
             */
            itemPriceMinor: /* Itempriceminor */ number | null;
            /**
             * Subscribercount
             */
            subscriberCount: number;
        }
        /**
         * PlanSummary
         */
        export interface PlanSummary {
            /**
             * Id
             */
            id: string; // uuid
            /**
             * Itemid
             */
            itemId: /* Itemid */ string /* uuid */ | null;
            /**
             * Itemnames
             */
            itemNames: {
                [name: string]: string;
            };
            /**
             * Photourl
             */
            photoUrl: /* Photourl */ string | null;
            /**
             * Intervaldays
             */
            intervalDays: number;
            /**
             * Priceminor
             */
            priceMinor: number;
        }
        /**
         * PlanUpdate
         */
        export interface PlanUpdate {
            /**
             * Priceminor
             */
            priceMinor?: number;
            /**
             * Active
             */
            active?: boolean;
        }
        /**
         * PointInput
         */
        export interface PointInput {
            /**
             * Lat
             */
            lat: number;
            /**
             * Lon
             */
            lon: number;
            /**
             * At
             */
            at: string; // date-time
        }
        /**
         * Position
         */
        export interface Position {
            /**
             * Lat
             */
            lat: number;
            /**
             * Lon
             */
            lon: number;
        }
        /**
         * PrincipalType
         */
        export type PrincipalType = "staff" | "customer";
        /**
         * ProblemCode
         */
        export type ProblemCode = "missing_value" | "invalid_value" | "invalid_number" | "ambiguous_number" | "too_precise" | "out_of_range" | "too_long" | "invalid_boolean" | "invalid_date" | "rounded_sku" | "too_many_cells" | "total_row" | "duplicate_row" | "ambiguous_item" | "sku_taken" | "unknown_vendor" | "vendor_changed" | "insecure_photo" | "too_many_photos" | "unknown_outlet" | "other_currency";
        /**
         * Profile
         */
        export interface Profile {
            /**
             * Id
             */
            id: /* Id */ string /* uuid */ | null;
            /**
             * Name
             */
            name: string;
            /**
             * Email
             */
            email: string;
            /**
             * Phone
             */
            phone: string;
            /**
             * Marketingoptin
             */
            marketingOptIn: boolean;
            /**
             * Lang
             */
            lang: string;
        }
        /**
         * ProfileUpdate
         */
        export interface ProfileUpdate {
            /**
             * Name
             */
            name?: string;
            /**
             * Phone
             */
            phone?: string;
            /**
             * Marketingoptin
             */
            marketingOptIn?: boolean;
            /**
             * Lang
             */
            lang?: string;
        }
        /**
         * PromoDetail
         */
        export interface PromoDetail {
            /**
             * Code
             */
            code: string;
            type: /* PromoType */ PromoType;
            /**
             * Value
             */
            value: number;
            /**
             * Minorderminor
             */
            minOrderMinor?: number;
            /**
             * Startsat
             */
            startsAt?: /* Startsat */ string /* date */ | null;
            /**
             * Endsat
             */
            endsAt?: /* Endsat */ string /* date */ | null;
            /**
             * Maxuses
             */
            maxUses?: /* Maxuses */ number | null;
            /**
             * Oncepercustomer
             */
            oncePerCustomer?: boolean;
            /**
             * Id
             */
            id: string; // uuid
            /**
             * Used
             */
            used: number;
            /**
             * Active
             */
            active: boolean;
            status: /* PromoStatus */ PromoStatus;
            /**
             * Ordertotalminor
             */
            orderTotalMinor: number;
            /**
             * Discounttotalminor
             */
            discountTotalMinor: number;
        }
        /**
         * PromoInput
         */
        export interface PromoInput {
            /**
             * Code
             */
            code: string;
            type: /* PromoType */ PromoType;
            /**
             * Value
             */
            value: number;
            /**
             * Minorderminor
             */
            minOrderMinor?: number;
            /**
             * Startsat
             */
            startsAt?: /* Startsat */ string /* date */ | null;
            /**
             * Endsat
             */
            endsAt?: /* Endsat */ string /* date */ | null;
            /**
             * Maxuses
             */
            maxUses?: /* Maxuses */ number | null;
            /**
             * Oncepercustomer
             */
            oncePerCustomer?: boolean;
        }
        /**
         * PromoStatus
         */
        export type PromoStatus = "scheduled" | "live" | "exhausted" | "ended";
        /**
         * PromoSummary
         */
        export interface PromoSummary {
            /**
             * Code
             */
            code: string;
            type: /* PromoType */ PromoType;
            /**
             * Value
             */
            value: number;
            /**
             * Minorderminor
             */
            minOrderMinor?: number;
            /**
             * Startsat
             */
            startsAt?: /* Startsat */ string /* date */ | null;
            /**
             * Endsat
             */
            endsAt?: /* Endsat */ string /* date */ | null;
            /**
             * Maxuses
             */
            maxUses?: /* Maxuses */ number | null;
            /**
             * Oncepercustomer
             */
            oncePerCustomer?: boolean;
            /**
             * Id
             */
            id: string; // uuid
            /**
             * Used
             */
            used: number;
            /**
             * Active
             */
            active: boolean;
            status: /* PromoStatus */ PromoStatus;
        }
        /**
         * PromoType
         */
        export type PromoType = "percent" | "fixed";
        /**
         * Quote
         */
        export interface Quote {
            /**
             * Itemcount
             */
            itemCount: number;
            /**
             * Subtotalminor
             */
            subtotalMinor: number;
            /**
             * Discountminor
             */
            discountMinor: number;
            /**
             * Deliveryfeeminor
             */
            deliveryFeeMinor: number;
            /**
             * Totalminor
             */
            totalMinor: number;
            /**
             * Taxminor
             */
            taxMinor: number;
            /**
             * Giftcardminor
             */
            giftCardMinor: number;
            /**
             * Amountdueminor
             */
            amountDueMinor: number;
            /**
             * Promocode
             */
            promoCode: /* Promocode */ string | null;
            /**
             * Outletid
             */
            outletId: string; // uuid
            /**
             * Lines
             */
            lines: /**
             * QuoteLine
             * The result for the request's line of the same index.
             */
            QuoteLine[];
            /**
             * Durationmin
             */
            durationMin: /* Durationmin */ number | null;
            /**
             * Slotstart
             */
            slotStart: /* Slotstart */ string /* date-time */ | null;
            /**
             * Slotend
             */
            slotEnd: /* Slotend */ string /* date-time */ | null;
            /**
             * Returnslotstart
             */
            returnSlotStart: /* Returnslotstart */ string /* date-time */ | null;
            /**
             * Returnslotend
             */
            returnSlotEnd: /* Returnslotend */ string /* date-time */ | null;
            /**
             * Promisedat
             */
            promisedAt: string; // date-time
            /**
             * Paymentmethods
             */
            paymentMethods: /* PaymentMethod */ PaymentMethod[];
            blocker: /* ErrorBody */ ErrorBody | null;
        }
        /**
         * QuoteLine
         * The result for the request's line of the same index.
         */
        export interface QuoteLine {
            /**
             * Itemid
             */
            itemId: string; // uuid
            /**
             * Names
             */
            names: {
                [name: string]: string;
            };
            /**
             * Qty
             */
            qty: number;
            /**
             * Priceminor
             */
            priceMinor: number;
            /**
             * Totalminor
             */
            totalMinor: number;
            /**
             * Availableqty
             */
            availableQty: /* Availableqty */ number | null;
        }
        /**
         * QuoteRequest
         */
        export interface QuoteRequest {
            /**
             * Lines
             */
            lines: [
                /* CartLine */ CartLine,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?,
                /* CartLine */ CartLine?
            ];
            /**
             * Addressid
             */
            addressId?: /* Addressid */ string /* uuid */ | null;
            /**
             * Outletid
             */
            outletId?: /* Outletid */ string /* uuid */ | null;
            paymentMethod?: /* PaymentMethod */ PaymentMethod;
            /**
             * Slotstart
             */
            slotStart?: /* Slotstart */ string /* date-time */ | null;
            /**
             * Returnslotstart
             */
            returnSlotStart?: /* Returnslotstart */ string /* date-time */ | null;
            /**
             * Promocode
             */
            promoCode?: /* Promocode */ string | null;
            /**
             * Giftcardcode
             */
            giftCardCode?: /* Giftcardcode */ string | null;
        }
        /**
         * RatingDetail
         */
        export interface RatingDetail {
            /**
             * Id
             */
            id: string; // uuid
            /**
             * Orderid
             */
            orderId: string; // uuid
            /**
             * Ordernumber
             */
            orderNumber: number;
            /**
             * Customerid
             */
            customerId: string; // uuid
            /**
             * Customername
             */
            customerName: string;
            /**
             * Starcount
             */
            starCount: number;
            /**
             * Comment
             */
            comment: string;
            /**
             * Createdat
             */
            createdAt: string; // date-time
        }
        /**
         * RatingInput
         */
        export interface RatingInput {
            /**
             * Starcount
             */
            starCount: number;
            /**
             * Comment
             */
            comment?: string;
        }
        /**
         * RatingSummary
         */
        export interface RatingSummary {
            /**
             * Ratingcount
             */
            ratingCount: number;
            /**
             * Averagestarcount
             */
            averageStarCount: /* Averagestarcount */ number | null;
        }
        /**
         * ReasonInput
         */
        export interface ReasonInput {
            /**
             * Reason
             */
            reason: string;
        }
        /**
         * Receipt
         */
        export interface Receipt {
            /**
             * Html
             */
            html: string;
        }
        /**
         * Redemption
         * An order that used a promo or a gift card. `id` is the order's.
         */
        export interface Redemption {
            /**
             * Id
             */
            id: string; // uuid
            /**
             * Number
             */
            number: number;
            /**
             * Customername
             */
            customerName: string;
            /**
             * Amountminor
             */
            amountMinor: number;
            /**
             * Createdat
             */
            createdAt: string; // date-time
        }
        /**
         * RefundCause
         */
        export type RefundCause = "staff_request" | "order_ended" | "line_edit" | "surplus_payment";
        /**
         * RefundDestination
         */
        export type RefundDestination = "card" | "cash" | "gift_card";
        /**
         * RefundDetail
         */
        export interface RefundDetail {
            /**
             * Id
             */
            id: string; // uuid
            /**
             * Ordernumber
             */
            orderNumber: number;
            destination: /* RefundDestination */ RefundDestination;
            cause: /* RefundCause */ RefundCause;
            status: /* RefundStatus */ RefundStatus;
            /**
             * Amountminor
             */
            amountMinor: number;
            /**
             * Failurereason
             */
            failureReason: string;
            /**
             * Createdat
             */
            createdAt: string; // date-time
        }
        /**
         * RefundInput
         */
        export interface RefundInput {
            /**
             * Amountminor
             */
            amountMinor: number;
            /**
             * Expectedrefundedminor
             */
            expectedRefundedMinor?: /* Expectedrefundedminor */ number | null;
        }
        /**
         * RefundStatus
         */
        export type RefundStatus = "pending" | "succeeded" | "failed";
        /**
         * ReturnTarget
         */
        export type ReturnTarget = "app" | "branded_app" | "website";
        /**
         * Role
         */
        export type Role = "admin" | "manager" | "agent" | "customer" | "public";
        /**
         * RouteStop
         */
        export interface RouteStop {
            /**
             * Taskid
             */
            taskId: string; // uuid
            type: /* StopType */ StopType;
            /**
             * Atcustomer
             */
            atCustomer: boolean;
            /**
             * Distancekm
             */
            distanceKm: /* Distancekm */ number | null;
            /**
             * Etamin
             */
            etaMin: number;
        }
        /**
         * SalesBucket
         */
        export interface SalesBucket {
            /**
             * Start
             */
            start: string; // date-time
            /**
             * Amountminor
             */
            amountMinor: number;
        }
        /**
         * SalesGroup
         */
        export interface SalesGroup {
            /**
             * Name
             */
            name: string;
            /**
             * Amountminor
             */
            amountMinor: number;
            /**
             * Qty
             */
            qty?: /* Qty */ number | null;
        }
        /**
         * SalesReport
         */
        export interface SalesReport {
            /**
             * Totalminor
             */
            totalMinor: number;
            /**
             * Ordercount
             */
            orderCount: number;
            /**
             * Averageorderminor
             */
            averageOrderMinor: number;
            /**
             * Ontimepercent
             */
            onTimePercent: /* Ontimepercent */ number | null;
            /**
             * Deliveryfeesminor
             */
            deliveryFeesMinor: number;
            bucketUnit: /* BucketUnit */ BucketUnit;
            /**
             * Buckets
             */
            buckets: /* SalesBucket */ SalesBucket[];
            /**
             * Regions
             */
            regions: /* SalesGroup */ SalesGroup[];
            /**
             * Previoustotalminor
             */
            previousTotalMinor: number;
            /**
             * Categories
             */
            categories: /* SalesGroup */ SalesGroup[];
            /**
             * Topitems
             */
            topItems: /* SalesGroup */ SalesGroup[];
        }
        /**
         * ScheduleEntry
         */
        export interface ScheduleEntry {
            /**
             * Id
             */
            id: string; // uuid
            /**
             * Orderid
             */
            orderId: string; // uuid
            kind: /* TaskKind */ TaskKind;
            /**
             * Startsat
             */
            startsAt: string; // date-time
            /**
             * Endsat
             */
            endsAt: string; // date-time
            /**
             * Number
             */
            number: number;
            status: /* OrderStatus */ OrderStatus;
            /**
             * Timezone
             */
            timeZone: string;
            /**
             * Customername
             */
            customerName: string;
            /**
             * Addressline
             */
            addressLine: string;
            /**
             * Itemnames
             */
            itemNames: string[];
            /**
             * Agentname
             */
            agentName: /* Agentname */ string | null;
        }
        /**
         * SegmentDetail
         */
        export interface SegmentDetail {
            /**
             * Name
             */
            name: string;
            filters?: /**
             * SegmentFilters
             * A customer belongs to a segment when every given filter matches. Orders and spend count sales only.
             */
            SegmentFilters;
            /**
             * Id
             */
            id: string; // uuid
        }
        /**
         * SegmentFilters
         * A customer belongs to a segment when every given filter matches. Orders and spend count sales only.
         */
        export interface SegmentFilters {
            /**
             * Minordercount
             */
            minOrderCount?: /* Minordercount */ number | null;
            /**
             * Maxordercount
             */
            maxOrderCount?: /* Maxordercount */ number | null;
            /**
             * Minspendminor
             */
            minSpendMinor?: /* Minspendminor */ number | null;
            /**
             * Maxspendminor
             */
            maxSpendMinor?: /* Maxspendminor */ number | null;
            /**
             * Mindayssinceorder
             */
            minDaysSinceOrder?: /* Mindayssinceorder */ number | null;
            /**
             * Maxdayssinceorder
             */
            maxDaysSinceOrder?: /* Maxdayssinceorder */ number | null;
            /**
             * Outletid
             */
            outletId?: /* Outletid */ string /* uuid */ | null;
            /**
             * Categoryid
             */
            categoryId?: /* Categoryid */ string /* uuid */ | null;
            /**
             * Lang
             */
            lang?: /* Lang */ string | null;
        }
        /**
         * SegmentInput
         */
        export interface SegmentInput {
            /**
             * Name
             */
            name: string;
            filters?: /**
             * SegmentFilters
             * A customer belongs to a segment when every given filter matches. Orders and spend count sales only.
             */
            SegmentFilters;
        }
        /**
         * SignInCodeRequest
         */
        export interface SignInCodeRequest {
            /**
             * Email
             */
            email: string;
            /**
             * Lang
             */
            lang?: string;
            /**
             * Storeslug
             */
            storeSlug?: /* Storeslug */ string | null;
        }
        /**
         * SignInCodeVerification
         */
        export interface SignInCodeVerification {
            /**
             * Email
             */
            email: string;
            /**
             * Code
             */
            code: string;
        }
        /**
         * SignInMethods
         */
        export interface SignInMethods {
            /**
             * Apple
             */
            apple: boolean;
        }
        /**
         * SignInResult
         */
        export interface SignInResult {
            /**
             * Token
             */
            token: string;
            user: /* UserDetail */ UserDetail;
        }
        /**
         * Slot
         */
        export interface Slot {
            /**
             * Start
             */
            start: string; // date-time
            /**
             * End
             */
            end: string; // date-time
        }
        /**
         * StockChange
         */
        export interface StockChange {
            /**
             * Outletid
             */
            outletId: string; // uuid
            /**
             * Qty
             */
            qty?: /* Qty */ number | null;
            /**
             * Expectedqty
             */
            expectedQty?: /* Expectedqty */ number | null;
            /**
             * Markedsoldout
             */
            markedSoldOut?: /* Markedsoldout */ boolean | null;
        }
        /**
         * StockDetail
         */
        export interface StockDetail {
            /**
             * Outletid
             */
            outletId: string; // uuid
            /**
             * Qty
             */
            qty: number;
            /**
             * Reservedqty
             */
            reservedQty: number;
            /**
             * Markedsoldout
             */
            markedSoldOut: boolean;
            /**
             * Itemid
             */
            itemId: string; // uuid
        }
        /**
         * StockUpdate
         */
        export interface StockUpdate {
            /**
             * Outletid
             */
            outletId: string; // uuid
            /**
             * Qty
             */
            qty?: /* Qty */ number | null;
            /**
             * Expectedqty
             */
            expectedQty?: /* Expectedqty */ number | null;
            /**
             * Markedsoldout
             */
            markedSoldOut?: /* Markedsoldout */ boolean | null;
            /**
             * Itemid
             */
            itemId: string; // uuid
        }
        /**
         * StockedItemCreate
         */
        export interface StockedItemCreate {
            /**
             * Names
             */
            names: {
                [name: string]: string;
            };
            /**
             * Priceminor
             */
            priceMinor: number;
            /**
             * Categoryid
             */
            categoryId?: /* Categoryid */ string /* uuid */ | null;
            /**
             * Outletid
             */
            outletId?: /* Outletid */ string /* uuid */ | null;
            /**
             * Description
             */
            description?: string;
            /**
             * Packsize
             */
            packSize?: string;
            /**
             * Sku
             */
            sku?: /* Sku */ string | null;
            /**
             * Taxratebps
             */
            taxRateBps?: /* Taxratebps */ number | null;
            /**
             * Photos
             */
            photos?: [
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?
            ];
            /**
             * Optiongroups
             */
            optionGroups?: [
                /* OptionGroup */ OptionGroup?,
                /* OptionGroup */ OptionGroup?,
                /* OptionGroup */ OptionGroup?,
                /* OptionGroup */ OptionGroup?,
                /* OptionGroup */ OptionGroup?,
                /* OptionGroup */ OptionGroup?,
                /* OptionGroup */ OptionGroup?,
                /* OptionGroup */ OptionGroup?,
                /* OptionGroup */ OptionGroup?,
                /* OptionGroup */ OptionGroup?,
                /* OptionGroup */ OptionGroup?,
                /* OptionGroup */ OptionGroup?,
                /* OptionGroup */ OptionGroup?,
                /* OptionGroup */ OptionGroup?,
                /* OptionGroup */ OptionGroup?,
                /* OptionGroup */ OptionGroup?,
                /* OptionGroup */ OptionGroup?,
                /* OptionGroup */ OptionGroup?,
                /* OptionGroup */ OptionGroup?,
                /* OptionGroup */ OptionGroup?
            ];
            /**
             * Durationmin
             */
            durationMin?: /* Durationmin */ number | null;
            /**
             * Trackstock
             */
            trackStock?: boolean;
            /**
             * Active
             */
            active?: boolean;
            /**
             * Stock
             */
            stock?: [
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?,
                /* StockChange */ StockChange?
            ];
        }
        /**
         * StopType
         */
        export type StopType = "pickup" | "dropoff";
        /**
         * StoreCreate
         */
        export interface StoreCreate {
            /**
             * Name
             */
            name: string;
            mode: /* StoreMode */ StoreMode;
            kind: /* StoreKind */ StoreKind;
            businessType: /* BusinessType */ BusinessType;
            /**
             * Defaultlang
             */
            defaultLang: string;
            /**
             * Currency
             */
            currency: string;
            outlet: /**
             * OutletCreate
             * `name`, `region` and `time_zone` default to those of the nearest place.
             */
            OutletCreate;
            /**
             * Logourl
             */
            logoUrl?: /* Logourl */ string /* ^(/uploads/[0-9a-f]{32}\.webp|https://\S+)$ */ | null;
            palette?: /* Palette */ Palette;
            /**
             * Categorynames
             */
            categoryNames?: [
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?
            ];
        }
        /**
         * StoreDetail
         */
        export interface StoreDetail {
            /**
             * Id
             */
            id: string; // uuid
            /**
             * Slug
             */
            slug: string;
            /**
             * Name
             */
            name: string;
            mode: /* StoreMode */ StoreMode;
            kind: /* StoreKind */ StoreKind;
            businessType: /* BusinessType */ BusinessType;
            fulfillmentType: /* FulfillmentType */ FulfillmentType;
            /**
             * Logourl
             */
            logoUrl: /* Logourl */ string | null;
            palette: /* Palette */ Palette;
            /**
             * Defaultlang
             */
            defaultLang: string;
            /**
             * Langs
             */
            langs: string[];
            /**
             * Currency
             */
            currency: string;
            /**
             * Currencyexponent
             */
            currencyExponent: number;
            /**
             * Timezone
             */
            timeZone: string;
            /**
             * Url
             */
            url: string;
            /**
             * Taxratebps
             */
            taxRateBps: number;
            /**
             * Cashenabled
             */
            cashEnabled: boolean;
            /**
             * Linkshared
             */
            linkShared: boolean;
            /**
             * Landingtext
             */
            landingText: string;
            /**
             * Seotitle
             */
            seoTitle: string;
            /**
             * Seodesc
             */
            seoDesc: string;
        }
        /**
         * StoreKind
         */
        export type StoreKind = "product" | "service";
        /**
         * StoreListing
         */
        export interface StoreListing {
            /**
             * Id
             */
            id: string; // uuid
            /**
             * Slug
             */
            slug: string;
            /**
             * Name
             */
            name: string;
            mode: /* StoreMode */ StoreMode;
            kind: /* StoreKind */ StoreKind;
            businessType: /* BusinessType */ BusinessType;
            fulfillmentType: /* FulfillmentType */ FulfillmentType;
            /**
             * Logourl
             */
            logoUrl: /* Logourl */ string | null;
            palette: /* Palette */ Palette;
            /**
             * Defaultlang
             */
            defaultLang: string;
            /**
             * Langs
             */
            langs: string[];
            /**
             * Currency
             */
            currency: string;
            /**
             * Currencyexponent
             */
            currencyExponent: number;
            /**
             * Timezone
             */
            timeZone: string;
            /**
             * Address
             */
            address: string;
        }
        /**
         * StoreMode
         */
        export type StoreMode = "single" | "multi";
        /**
         * StoreSummary
         */
        export interface StoreSummary {
            /**
             * Id
             */
            id: string; // uuid
            /**
             * Slug
             */
            slug: string;
            /**
             * Name
             */
            name: string;
            mode: /* StoreMode */ StoreMode;
            kind: /* StoreKind */ StoreKind;
            businessType: /* BusinessType */ BusinessType;
            fulfillmentType: /* FulfillmentType */ FulfillmentType;
            /**
             * Logourl
             */
            logoUrl: /* Logourl */ string | null;
            palette: /* Palette */ Palette;
            /**
             * Defaultlang
             */
            defaultLang: string;
            /**
             * Langs
             */
            langs: string[];
            /**
             * Currency
             */
            currency: string;
            /**
             * Currencyexponent
             */
            currencyExponent: number;
            /**
             * Timezone
             */
            timeZone: string;
        }
        /**
         * StoreUpdate
         */
        export interface StoreUpdate {
            /**
             * Name
             */
            name?: string;
            /**
             * Logourl
             */
            logoUrl?: /* Logourl */ string /* ^(/uploads/[0-9a-f]{32}\.webp|https://\S+)$ */ | null;
            palette?: /* Palette */ Palette;
            /**
             * Defaultlang
             */
            defaultLang?: string;
            /**
             * Langs
             */
            langs?: [
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?
            ];
            /**
             * Currency
             */
            currency?: string;
            /**
             * Timezone
             */
            timeZone?: string;
            /**
             * Taxratebps
             */
            taxRateBps?: number;
            /**
             * Cashenabled
             */
            cashEnabled?: boolean;
            /**
             * Linkshared
             */
            linkShared?: boolean;
            /**
             * Landingtext
             */
            landingText?: string;
            /**
             * Seotitle
             */
            seoTitle?: string;
            /**
             * Seodesc
             */
            seoDesc?: string;
        }
        /**
         * Storefront
         */
        export interface Storefront {
            /**
             * Id
             */
            id: string; // uuid
            /**
             * Slug
             */
            slug: string;
            /**
             * Name
             */
            name: string;
            mode: /* StoreMode */ StoreMode;
            kind: /* StoreKind */ StoreKind;
            businessType: /* BusinessType */ BusinessType;
            fulfillmentType: /* FulfillmentType */ FulfillmentType;
            /**
             * Logourl
             */
            logoUrl: /* Logourl */ string | null;
            palette: /* Palette */ Palette;
            /**
             * Defaultlang
             */
            defaultLang: string;
            /**
             * Langs
             */
            langs: string[];
            /**
             * Currency
             */
            currency: string;
            /**
             * Currencyexponent
             */
            currencyExponent: number;
            /**
             * Timezone
             */
            timeZone: string;
            /**
             * Url
             */
            url: string;
            /**
             * Landingtext
             */
            landingText: string;
            /**
             * Seotitle
             */
            seoTitle: string;
            /**
             * Seodesc
             */
            seoDesc: string;
            /**
             * Paymentmethods
             */
            paymentMethods: /* PaymentMethod */ PaymentMethod[];
            /**
             * Outlets
             */
            outlets: /* StorefrontOutlet */ StorefrontOutlet[];
        }
        /**
         * StorefrontBanner
         */
        export interface StorefrontBanner {
            /**
             * Id
             */
            id: string; // uuid
            /**
             * Title
             */
            title: string;
            /**
             * Imageurl
             */
            imageUrl: /* Imageurl */ string | null;
            theme: /**
             * BannerTheme
             * A key of `BANNER_GRADIENTS`.
             */
            BannerTheme;
            /**
             * Linkitemid
             */
            linkItemId: /* Linkitemid */ string /* uuid */ | null;
            /**
             * Linkitemname
             */
            linkItemName: string;
        }
        /**
         * StorefrontCategory
         */
        export interface StorefrontCategory {
            /**
             * Id
             */
            id: string; // uuid
            /**
             * Name
             */
            name: string;
            /**
             * Photourl
             */
            photoUrl: /* Photourl */ string | null;
            /**
             * Itemcount
             */
            itemCount: number;
        }
        /**
         * StorefrontItem
         */
        export interface StorefrontItem {
            /**
             * Id
             */
            id: string; // uuid
            /**
             * Outletid
             */
            outletId: /* Outletid */ string /* uuid */ | null;
            /**
             * Name
             */
            name: string;
            /**
             * Packsize
             */
            packSize: string;
            /**
             * Priceminor
             */
            priceMinor: number;
            /**
             * Photourl
             */
            photoUrl: /* Photourl */ string | null;
            /**
             * Durationmin
             */
            durationMin: /* Durationmin */ number | null;
            /**
             * Hasoptions
             */
            hasOptions: boolean;
            /**
             * Soldout
             */
            soldOut: boolean;
        }
        /**
         * StorefrontItemDetail
         */
        export interface StorefrontItemDetail {
            /**
             * Id
             */
            id: string; // uuid
            /**
             * Outletid
             */
            outletId: /* Outletid */ string /* uuid */ | null;
            /**
             * Name
             */
            name: string;
            /**
             * Packsize
             */
            packSize: string;
            /**
             * Priceminor
             */
            priceMinor: number;
            /**
             * Photourl
             */
            photoUrl: /* Photourl */ string | null;
            /**
             * Durationmin
             */
            durationMin: /* Durationmin */ number | null;
            /**
             * Hasoptions
             */
            hasOptions: boolean;
            /**
             * Soldout
             */
            soldOut: boolean;
            /**
             * Categoryid
             */
            categoryId: /* Categoryid */ string /* uuid */ | null;
            /**
             * Description
             */
            description: string;
            /**
             * Photos
             */
            photos: string[];
            /**
             * Optiongroups
             */
            optionGroups: /* OptionGroup */ OptionGroup[];
        }
        /**
         * StorefrontOutlet
         */
        export interface StorefrontOutlet {
            /**
             * Id
             */
            id: string; // uuid
            /**
             * Name
             */
            name: string;
            /**
             * Description
             */
            description: string;
            /**
             * Imageurl
             */
            imageUrl: /* Imageurl */ string | null;
            /**
             * Address
             */
            address: string;
            /**
             * Lat
             */
            lat: number;
            /**
             * Lon
             */
            lon: number;
            /**
             * Phone
             */
            phone: string;
            /**
             * Region
             */
            region: string;
            /**
             * Timezone
             */
            timeZone: string;
            /**
             * Deliveryradiuskm
             */
            deliveryRadiusKm: number;
            /**
             * Deliveryfeeminor
             */
            deliveryFeeMinor: number;
            /**
             * Freedeliverythresholdminor
             */
            freeDeliveryThresholdMinor: /* Freedeliverythresholdminor */ number | null;
            /**
             * Minorderminor
             */
            minOrderMinor: number;
            /**
             * Preparationmin
             */
            preparationMin: number;
            /**
             * Hours
             */
            hours: /* Hours */ /**
             * OpeningPeriod
             * Weekday 0 is Monday. A period whose `closes_at` is not after its `opens_at` ends on the next day.
             */
            OpeningPeriod[] | null;
            /**
             * Paused
             */
            paused: boolean;
            openingStatus: /* OpeningStatus */ OpeningStatus;
            /**
             * Coversaddress
             */
            coversAddress: boolean;
            /**
             * Distancekm
             */
            distanceKm: /* Distancekm */ number | null;
            /**
             * Deliveryestimatemin
             */
            deliveryEstimateMin: number;
        }
        /**
         * Subscriber
         * A subscription as staff see it.
         */
        export interface Subscriber {
            /**
             * Id
             */
            id: string; // uuid
            /**
             * Customerid
             */
            customerId: string; // uuid
            /**
             * Customername
             */
            customerName: string;
            status: /* SubscriptionStatus */ SubscriptionStatus;
            /**
             * Qty
             */
            qty: number;
            paymentMethod: /* PaymentMethod */ PaymentMethod;
            /**
             * Timezone
             */
            timeZone: string;
            /**
             * Upcomingslotstart
             */
            upcomingSlotStart: string; // date-time
        }
        /**
         * SubscriptionCreate
         */
        export interface SubscriptionCreate {
            /**
             * Planid
             */
            planId: string; // uuid
            /**
             * Qty
             */
            qty?: number;
            /**
             * Optionids
             */
            optionIds?: [
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?
            ];
            /**
             * Addressid
             */
            addressId: string; // uuid
            /**
             * Slotstart
             */
            slotStart: string; // date-time
            paymentMethod: /* PaymentMethod */ PaymentMethod;
            /**
             * Expectedtotalminor
             */
            expectedTotalMinor?: /* Expectedtotalminor */ number | null;
        }
        /**
         * SubscriptionDetail
         */
        export interface SubscriptionDetail {
            /**
             * Id
             */
            id: string; // uuid
            plan: /* PlanSummary */ PlanSummary;
            status: /* SubscriptionStatus */ SubscriptionStatus;
            /**
             * Qty
             */
            qty: number;
            /**
             * Options
             */
            options: /* Option */ Option[];
            /**
             * Subtotalminor
             */
            subtotalMinor: number;
            address: /* AddressDetail */ AddressDetail | null;
            paymentMethod: /* PaymentMethod */ PaymentMethod;
            /**
             * Timezone
             */
            timeZone: string;
            /**
             * Upcomingslotstart
             */
            upcomingSlotStart: string; // date-time
            /**
             * Payable
             */
            payable: boolean;
            /**
             * Laterslotstarts
             */
            laterSlotStarts: string /* date-time */[];
            currentOrder: /**
             * OrderSummary
             * A row of an order list. Each field is a column of `orders`.
             */
            OrderSummary | null;
        }
        /**
         * SubscriptionQuoteRequest
         */
        export interface SubscriptionQuoteRequest {
            /**
             * Planid
             */
            planId: string; // uuid
            /**
             * Qty
             */
            qty?: number;
            /**
             * Optionids
             */
            optionIds?: [
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?
            ];
            /**
             * Addressid
             */
            addressId?: /* Addressid */ string /* uuid */ | null;
            /**
             * Slotstart
             */
            slotStart?: /* Slotstart */ string /* date-time */ | null;
            paymentMethod?: /* PaymentMethod */ PaymentMethod;
        }
        /**
         * SubscriptionStatus
         */
        export type SubscriptionStatus = "active" | "paused" | "cancelled";
        /**
         * SubscriptionUpdate
         */
        export interface SubscriptionUpdate {
            /**
             * Qty
             */
            qty?: number;
            /**
             * Addressid
             */
            addressId?: string; // uuid
            paymentMethod?: /* PaymentMethod */ PaymentMethod;
        }
        /**
         * TaskContact
         */
        export interface TaskContact {
            /**
             * Lat
             */
            lat: number;
            /**
             * Lon
             */
            lon: number;
            /**
             * Name
             */
            name: string;
            /**
             * Phone
             */
            phone: string;
            /**
             * Address
             */
            address: string;
            /**
             * Approximate
             */
            approximate: boolean;
            /**
             * Instructions
             */
            instructions: string;
        }
        /**
         * TaskDetail
         */
        export interface TaskDetail {
            /**
             * Id
             */
            id: string; // uuid
            /**
             * Orderid
             */
            orderId: string; // uuid
            kind: /* TaskKind */ TaskKind;
            status: /* TaskStatus */ TaskStatus;
            /**
             * Agentid
             */
            agentId: /* Agentid */ string /* uuid */ | null;
            /**
             * Agentname
             */
            agentName: /* Agentname */ string | null;
            /**
             * Agentphone
             */
            agentPhone: /* Agentphone */ string | null;
            /**
             * Etamin
             */
            etaMin: /* Etamin */ number | null;
            /**
             * Proofphotourl
             */
            proofPhotoUrl: /* Proofphotourl */ string | null;
            /**
             * Pickedat
             */
            pickedAt: /* Pickedat */ string /* date-time */ | null;
            /**
             * Completedat
             */
            completedAt: /* Completedat */ string /* date-time */ | null;
            /**
             * Failurereason
             */
            failureReason: /* Failurereason */ string | null;
            /**
             * Ordernumber
             */
            orderNumber: number;
            orderStatus: /* OrderStatus */ OrderStatus;
            fulfillmentType: /* FulfillmentType */ FulfillmentType;
            /**
             * Outletid
             */
            outletId: string; // uuid
            /**
             * Outletname
             */
            outletName: string;
            /**
             * Customername
             */
            customerName: string;
            outlet: /* TaskContact */ TaskContact | null;
            customer: /* TaskContact */ TaskContact | null;
            /**
             * Itemcount
             */
            itemCount: number;
            /**
             * Photourls
             */
            photoUrls: string[];
            /**
             * Cashdueminor
             */
            cashDueMinor: number;
            /**
             * Cashcollectedminor
             */
            cashCollectedMinor: number;
            /**
             * Timezone
             */
            timeZone: string;
            /**
             * Slotstart
             */
            slotStart: /* Slotstart */ string /* date-time */ | null;
            /**
             * Dueat
             */
            dueAt: string; // date-time
            /**
             * Readyat
             */
            readyAt: /* Readyat */ string /* date-time */ | null;
            /**
             * Lines
             */
            lines: /* OrderLineDetail */ OrderLineDetail[];
            /**
             * Note
             */
            note: string;
            /**
             * Actions
             */
            actions: /* OrderAction */ OrderAction[];
        }
        /**
         * TaskKind
         */
        export type TaskKind = "delivery" | "collection";
        /**
         * TaskListItem
         */
        export interface TaskListItem {
            /**
             * Id
             */
            id: string; // uuid
            /**
             * Orderid
             */
            orderId: string; // uuid
            kind: /* TaskKind */ TaskKind;
            status: /* TaskStatus */ TaskStatus;
            /**
             * Agentid
             */
            agentId: /* Agentid */ string /* uuid */ | null;
            /**
             * Agentname
             */
            agentName: /* Agentname */ string | null;
            /**
             * Agentphone
             */
            agentPhone: /* Agentphone */ string | null;
            /**
             * Etamin
             */
            etaMin: /* Etamin */ number | null;
            /**
             * Proofphotourl
             */
            proofPhotoUrl: /* Proofphotourl */ string | null;
            /**
             * Pickedat
             */
            pickedAt: /* Pickedat */ string /* date-time */ | null;
            /**
             * Completedat
             */
            completedAt: /* Completedat */ string /* date-time */ | null;
            /**
             * Failurereason
             */
            failureReason: /* Failurereason */ string | null;
            /**
             * Ordernumber
             */
            orderNumber: number;
            orderStatus: /* OrderStatus */ OrderStatus;
            fulfillmentType: /* FulfillmentType */ FulfillmentType;
            /**
             * Outletid
             */
            outletId: string; // uuid
            /**
             * Outletname
             */
            outletName: string;
            /**
             * Customername
             */
            customerName: string;
            outlet: /* TaskContact */ TaskContact | null;
            customer: /* TaskContact */ TaskContact | null;
            /**
             * Itemcount
             */
            itemCount: number;
            /**
             * Photourls
             */
            photoUrls: string[];
            /**
             * Cashdueminor
             */
            cashDueMinor: number;
            /**
             * Cashcollectedminor
             */
            cashCollectedMinor: number;
            /**
             * Timezone
             */
            timeZone: string;
            /**
             * Slotstart
             */
            slotStart: /* Slotstart */ string /* date-time */ | null;
            /**
             * Dueat
             */
            dueAt: string; // date-time
            /**
             * Readyat
             */
            readyAt: /* Readyat */ string /* date-time */ | null;
        }
        /**
         * TaskState
         * What an agent's phone compares between responses to detect a new or a withdrawn task.
         */
        export interface TaskState {
            /**
             * Id
             */
            id: string; // uuid
            /**
             * Ordernumber
             */
            orderNumber: number;
            status: /* TaskStatus */ TaskStatus;
            /**
             * Cancelled
             */
            cancelled: boolean;
            /**
             * Returnrequired
             */
            returnRequired: boolean;
        }
        /**
         * TaskStatus
         */
        export type TaskStatus = "unassigned" | "assigned" | "picked" | "delivered" | "failed";
        /**
         * TaskSummary
         */
        export interface TaskSummary {
            /**
             * Id
             */
            id: string; // uuid
            /**
             * Orderid
             */
            orderId: string; // uuid
            kind: /* TaskKind */ TaskKind;
            status: /* TaskStatus */ TaskStatus;
            /**
             * Agentid
             */
            agentId: /* Agentid */ string /* uuid */ | null;
            /**
             * Agentname
             */
            agentName: /* Agentname */ string | null;
            /**
             * Agentphone
             */
            agentPhone: /* Agentphone */ string | null;
            /**
             * Etamin
             */
            etaMin: /* Etamin */ number | null;
            /**
             * Proofphotourl
             */
            proofPhotoUrl: /* Proofphotourl */ string | null;
            /**
             * Pickedat
             */
            pickedAt: /* Pickedat */ string /* date-time */ | null;
            /**
             * Completedat
             */
            completedAt: /* Completedat */ string /* date-time */ | null;
            /**
             * Failurereason
             */
            failureReason: /* Failurereason */ string | null;
        }
        /**
         * TimeZoneOption
         */
        export interface TimeZoneOption {
            /**
             * Name
             */
            name: string;
            /**
             * Countryname
             */
            countryName: string;
            /**
             * Offset
             */
            offset: string;
        }
        /**
         * TimedPosition
         */
        export interface TimedPosition {
            /**
             * Lat
             */
            lat: number;
            /**
             * Lon
             */
            lon: number;
            /**
             * At
             */
            at: string; // date-time
        }
        /**
         * UploadedImage
         */
        export interface UploadedImage {
            /**
             * Url
             */
            url: string;
        }
        /**
         * UserDetail
         */
        export interface UserDetail {
            /**
             * Id
             */
            id: string; // uuid
            /**
             * Email
             */
            email: string;
            /**
             * Name
             */
            name: string;
            /**
             * Phone
             */
            phone: string;
        }
        /**
         * UserUpdate
         */
        export interface UserUpdate {
            /**
             * Name
             */
            name?: string;
            /**
             * Phone
             */
            phone?: string;
        }
        /**
         * VendorPreview
         * An outlet that has items to sell, with the photos of its first ones.
         */
        export interface VendorPreview {
            /**
             * Id
             */
            id: string; // uuid
            /**
             * Photourls
             */
            photoUrls: string[];
        }
    }
}
declare namespace Paths {
    namespace AcceptInvite {
        namespace Parameters {
            /**
             * Token
             */
            export type Token = string;
        }
        export interface PathParameters {
            token: /* Token */ Parameters.Token;
        }
        namespace Responses {
            export type $200 = /**
             * Invite
             * What the invited person sees. `id` is the member's.
             */
            Components.Schemas.Invite;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace AcceptOrder {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        namespace Responses {
            export type $200 = /* OrderDetail */ Components.Schemas.OrderDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace AcceptWaitingInvite {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
        }
        namespace Responses {
            export type $200 = /**
             * Invite
             * What the invited person sees. `id` is the member's.
             */
            Components.Schemas.Invite;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace AssignOrder {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        export type RequestBody = /* AssignmentInput */ Components.Schemas.AssignmentInput;
        namespace Responses {
            export type $200 = /* OrderDetail */ Components.Schemas.OrderDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace CancelCustomerOrder {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Slug
             */
            export type Slug = string;
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            slug: /* Slug */ Parameters.Slug;
        }
        namespace Responses {
            export type $200 = /**
             * CustomerOrder
             * An order as its customer sees it. A route with this return type sends no other field of an `OrderDetail`.
             */
            Components.Schemas.CustomerOrder;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace CancelOrder {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        export type RequestBody = /* ReasonInput */ Components.Schemas.ReasonInput;
        namespace Responses {
            export type $200 = /* OrderDetail */ Components.Schemas.OrderDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace CancelSubscription {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Slug
             */
            export type Slug = string;
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            slug: /* Slug */ Parameters.Slug;
        }
        namespace Responses {
            export type $200 = /* SubscriptionDetail */ Components.Schemas.SubscriptionDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace ConfirmCashHandover {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        export type RequestBody = /* CashHandoverInput */ Components.Schemas.CashHandoverInput;
        namespace Responses {
            export type $201 = /* AgentDetail */ Components.Schemas.AgentDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace ConnectGateway {
        namespace Parameters {
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        export type RequestBody = /* ConnectionInput */ Components.Schemas.ConnectionInput;
        namespace Responses {
            export type $200 = /* PaymentSettings */ Components.Schemas.PaymentSettings;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace CreateAddress {
        namespace Parameters {
            /**
             * Slug
             */
            export type Slug = string;
        }
        export interface PathParameters {
            slug: /* Slug */ Parameters.Slug;
        }
        export type RequestBody = /* AddressInput */ Components.Schemas.AddressInput;
        namespace Responses {
            export type $201 = /* AddressDetail */ Components.Schemas.AddressDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace CreateBanner {
        namespace Parameters {
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        export type RequestBody = /* BannerInput */ Components.Schemas.BannerInput;
        namespace Responses {
            export type $201 = /* BannerDetail */ Components.Schemas.BannerDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace CreateCampaign {
        namespace Parameters {
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        export type RequestBody = /* CampaignInput */ Components.Schemas.CampaignInput;
        namespace Responses {
            export type $201 = /* CampaignDetail */ Components.Schemas.CampaignDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace CreateCategory {
        namespace Parameters {
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        export type RequestBody = /* CategoryInput */ Components.Schemas.CategoryInput;
        namespace Responses {
            export type $201 = /* CategoryDetail */ Components.Schemas.CategoryDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace CreateGiftCard {
        export interface HeaderParameters {
            "Idempotency-Key"?: /* Idempotency-Key */ Parameters.IdempotencyKey;
        }
        namespace Parameters {
            /**
             * Idempotency-Key
             */
            export type IdempotencyKey = /* Idempotency-Key */ string | null;
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        export type RequestBody = /* GiftCardCreate */ Components.Schemas.GiftCardCreate;
        namespace Responses {
            export type $201 = /* GiftCardDetail */ Components.Schemas.GiftCardDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace CreateItem {
        export interface HeaderParameters {
            "Idempotency-Key"?: /* Idempotency-Key */ Parameters.IdempotencyKey;
        }
        namespace Parameters {
            /**
             * Idempotency-Key
             */
            export type IdempotencyKey = /* Idempotency-Key */ string | null;
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        export type RequestBody = /* StockedItemCreate */ Components.Schemas.StockedItemCreate;
        namespace Responses {
            export type $201 = /* ItemDetail */ Components.Schemas.ItemDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace CreateOutlet {
        namespace Parameters {
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        export type RequestBody = /**
         * OutletCreate
         * `name`, `region` and `time_zone` default to those of the nearest place.
         */
        Components.Schemas.OutletCreate;
        namespace Responses {
            export type $201 = /* OutletDetail */ Components.Schemas.OutletDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace CreatePromo {
        namespace Parameters {
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        export type RequestBody = /* PromoInput */ Components.Schemas.PromoInput;
        namespace Responses {
            export type $201 = /* PromoDetail */ Components.Schemas.PromoDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace CreateSegment {
        namespace Parameters {
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        export type RequestBody = /* SegmentInput */ Components.Schemas.SegmentInput;
        namespace Responses {
            export type $201 = /* SegmentDetail */ Components.Schemas.SegmentDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace CreateStore {
        export interface HeaderParameters {
            "Idempotency-Key"?: /* Idempotency-Key */ Parameters.IdempotencyKey;
        }
        namespace Parameters {
            /**
             * Idempotency-Key
             */
            export type IdempotencyKey = /* Idempotency-Key */ string | null;
        }
        export type RequestBody = /* StoreCreate */ Components.Schemas.StoreCreate;
        namespace Responses {
            export type $201 = /* StoreDetail */ Components.Schemas.StoreDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace CreateSubscription {
        export interface HeaderParameters {
            "Idempotency-Key"?: /* Idempotency-Key */ Parameters.IdempotencyKey;
        }
        namespace Parameters {
            /**
             * Idempotency-Key
             */
            export type IdempotencyKey = /* Idempotency-Key */ string | null;
            /**
             * Slug
             */
            export type Slug = string;
        }
        export interface PathParameters {
            slug: /* Slug */ Parameters.Slug;
        }
        export type RequestBody = /* SubscriptionCreate */ Components.Schemas.SubscriptionCreate;
        namespace Responses {
            export type $201 = /* SubscriptionDetail */ Components.Schemas.SubscriptionDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace CreateSubscriptionPlan {
        namespace Parameters {
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        export type RequestBody = /* PlanCreate */ Components.Schemas.PlanCreate;
        namespace Responses {
            export type $201 = /* PlanDetail */ Components.Schemas.PlanDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace DeleteAccount {
        namespace Responses {
            export interface $204 {
            }
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace DeleteAddress {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Slug
             */
            export type Slug = string;
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            slug: /* Slug */ Parameters.Slug;
        }
        namespace Responses {
            export interface $204 {
            }
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace DeleteBanner {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        namespace Responses {
            export interface $204 {
            }
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace DeleteCampaign {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        namespace Responses {
            export interface $204 {
            }
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace DeleteCategory {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        namespace Responses {
            export interface $204 {
            }
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace DeleteItem {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        namespace Responses {
            export interface $204 {
            }
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace DeleteSegment {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        namespace Responses {
            export interface $204 {
            }
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace DeliverTask {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        export type RequestBody = /* Body_deliverTask */ Components.Schemas.BodyDeliverTask;
        namespace Responses {
            export type $200 = /* TaskSummary */ Components.Schemas.TaskSummary;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace DisconnectGateway {
        namespace Parameters {
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        namespace Responses {
            export type $200 = /* PaymentSettings */ Components.Schemas.PaymentSettings;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace DispatchOrder {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        namespace Responses {
            export type $200 = /* OrderDetail */ Components.Schemas.OrderDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace EditOrderLine {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        export type RequestBody = /* LineEdit */ Components.Schemas.LineEdit;
        namespace Responses {
            export type $200 = /* OrderDetail */ Components.Schemas.OrderDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace EndGiftCard {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        namespace Responses {
            export type $200 = /* GiftCardDetail */ Components.Schemas.GiftCardDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace EndPromo {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        namespace Responses {
            export type $200 = /* PromoDetail */ Components.Schemas.PromoDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace EndSession {
        namespace Responses {
            export interface $204 {
            }
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace EndSubscription {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        namespace Responses {
            export interface $204 {
            }
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace EndSubscriptionPlan {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        namespace Responses {
            export interface $204 {
            }
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace ExchangeAppleCode {
        export type RequestBody = /* AppleCodeExchange */ Components.Schemas.AppleCodeExchange;
        namespace Responses {
            export type $200 = /* SignInResult */ Components.Schemas.SignInResult;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace ExportItems {
        namespace Parameters {
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        namespace Responses {
            export type $200 = string;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace ExportSales {
        namespace Parameters {
            /**
             * Categoryid
             */
            export type CategoryId = /* Categoryid */ string /* uuid */ | null;
            /**
             * From
             */
            export type From = /* From */ string /* date */ | null;
            export type GroupBy = /* Grouping */ Components.Schemas.Grouping;
            /**
             * Outletid
             */
            export type OutletId = /* Outletid */ string /* uuid */ | null;
            /**
             * Region
             */
            export type Region = /* Region */ string | null;
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
            /**
             * To
             */
            export type To = /* To */ string /* date */ | null;
        }
        export interface PathParameters {
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        export interface QueryParameters {
            from?: /* From */ Parameters.From;
            to?: /* To */ Parameters.To;
            region?: /* Region */ Parameters.Region;
            outletId?: /* Outletid */ Parameters.OutletId;
            categoryId?: /* Categoryid */ Parameters.CategoryId;
            groupBy?: Parameters.GroupBy;
        }
        namespace Responses {
            export type $200 = string;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace ExportVendorStatement {
        namespace Parameters {
            /**
             * From
             */
            export type From = /* From */ string /* date */ | null;
            /**
             * Outletid
             */
            export type OutletId = /* Outletid */ string /* uuid */ | null;
            /**
             * Region
             */
            export type Region = /* Region */ string | null;
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
            /**
             * To
             */
            export type To = /* To */ string /* date */ | null;
        }
        export interface PathParameters {
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        export interface QueryParameters {
            from?: /* From */ Parameters.From;
            to?: /* To */ Parameters.To;
            region?: /* Region */ Parameters.Region;
            outletId?: /* Outletid */ Parameters.OutletId;
        }
        namespace Responses {
            export type $200 = string;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace FailTask {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        export type RequestBody = /* ReasonInput */ Components.Schemas.ReasonInput;
        namespace Responses {
            export type $200 = /* TaskSummary */ Components.Schemas.TaskSummary;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace FindNearestPlace {
        namespace Parameters {
            /**
             * Lat
             */
            export type Lat = number;
            /**
             * Lon
             */
            export type Lon = number;
        }
        export interface QueryParameters {
            lat: /* Lat */ Parameters.Lat;
            lon: /* Lon */ Parameters.Lon;
        }
        namespace Responses {
            /**
             * Response Findnearestplace
             */
            export type $200 = /* Response Findnearestplace */ /* PlaceDetail */ Components.Schemas.PlaceDetail | null;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace GetAccount {
        namespace Responses {
            export type $200 = /* Account */ Components.Schemas.Account;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace GetAgentOverview {
        namespace Parameters {
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        namespace Responses {
            export type $200 = /* AgentOverview */ Components.Schemas.AgentOverview;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace GetAlertUnreadCount {
        namespace Parameters {
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        namespace Responses {
            export type $200 = /* AlertUnreadCount */ Components.Schemas.AlertUnreadCount;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace GetCampaign {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        namespace Responses {
            export type $200 = /* CampaignDetail */ Components.Schemas.CampaignDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace GetCatalogSummary {
        namespace Parameters {
            /**
             * Outletid
             */
            export type OutletId = /* Outletid */ string /* uuid */ | null;
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        export interface QueryParameters {
            outletId?: /* Outletid */ Parameters.OutletId;
        }
        namespace Responses {
            export type $200 = /* CatalogSummary */ Components.Schemas.CatalogSummary;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace GetChatUnreadCount {
        namespace Parameters {
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        namespace Responses {
            export type $200 = /* ChatUnreadCount */ Components.Schemas.ChatUnreadCount;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace GetCustomer {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        namespace Responses {
            export type $200 = /* CustomerDetail */ Components.Schemas.CustomerDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace GetCustomerOrder {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Slug
             */
            export type Slug = string;
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            slug: /* Slug */ Parameters.Slug;
        }
        namespace Responses {
            export type $200 = /**
             * CustomerOrder
             * An order as its customer sees it. A route with this return type sends no other field of an `OrderDetail`.
             */
            Components.Schemas.CustomerOrder;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace GetCustomerSummary {
        namespace Parameters {
            /**
             * Categoryid
             */
            export type CategoryId = /* Categoryid */ string /* uuid */ | null;
            /**
             * Lang
             */
            export type Lang = /* Lang */ string | null;
            /**
             * Maxdayssinceorder
             */
            export type MaxDaysSinceOrder = /* Maxdayssinceorder */ number | null;
            /**
             * Maxordercount
             */
            export type MaxOrderCount = /* Maxordercount */ number | null;
            /**
             * Maxspendminor
             */
            export type MaxSpendMinor = /* Maxspendminor */ number | null;
            /**
             * Mindayssinceorder
             */
            export type MinDaysSinceOrder = /* Mindayssinceorder */ number | null;
            /**
             * Minordercount
             */
            export type MinOrderCount = /* Minordercount */ number | null;
            /**
             * Minspendminor
             */
            export type MinSpendMinor = /* Minspendminor */ number | null;
            /**
             * Outletid
             */
            export type OutletId = /* Outletid */ string /* uuid */ | null;
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        export interface QueryParameters {
            minOrderCount?: /* Minordercount */ Parameters.MinOrderCount;
            maxOrderCount?: /* Maxordercount */ Parameters.MaxOrderCount;
            minSpendMinor?: /* Minspendminor */ Parameters.MinSpendMinor;
            maxSpendMinor?: /* Maxspendminor */ Parameters.MaxSpendMinor;
            minDaysSinceOrder?: /* Mindayssinceorder */ Parameters.MinDaysSinceOrder;
            maxDaysSinceOrder?: /* Maxdayssinceorder */ Parameters.MaxDaysSinceOrder;
            outletId?: /* Outletid */ Parameters.OutletId;
            categoryId?: /* Categoryid */ Parameters.CategoryId;
            lang?: /* Lang */ Parameters.Lang;
        }
        namespace Responses {
            export type $200 = /* CustomerCounts */ Components.Schemas.CustomerCounts;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace GetDashboard {
        namespace Parameters {
            /**
             * Outletid
             */
            export type OutletId = /* Outletid */ string /* uuid */ | null;
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        export interface QueryParameters {
            outletId?: /* Outletid */ Parameters.OutletId;
        }
        namespace Responses {
            export type $200 = /* Dashboard */ Components.Schemas.Dashboard;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace GetGiftCard {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        namespace Responses {
            export type $200 = /* GiftCardDetail */ Components.Schemas.GiftCardDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace GetInboxSummary {
        namespace Parameters {
            /**
             * Slug
             */
            export type Slug = string;
        }
        export interface PathParameters {
            slug: /* Slug */ Parameters.Slug;
        }
        namespace Responses {
            export type $200 = /* InboxSummary */ Components.Schemas.InboxSummary;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace GetInvite {
        namespace Parameters {
            /**
             * Token
             */
            export type Token = string;
        }
        export interface PathParameters {
            token: /* Token */ Parameters.Token;
        }
        namespace Responses {
            export type $200 = /**
             * Invite
             * What the invited person sees. `id` is the member's.
             */
            Components.Schemas.Invite;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace GetItem {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        namespace Responses {
            export type $200 = /* ItemDetail */ Components.Schemas.ItemDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace GetMarketingSummary {
        namespace Parameters {
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        namespace Responses {
            export type $200 = /* MarketingSummary */ Components.Schemas.MarketingSummary;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace GetMember {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        namespace Responses {
            export type $200 = /* MemberDetail */ Components.Schemas.MemberDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace GetOrder {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        namespace Responses {
            export type $200 = /* OrderDetail */ Components.Schemas.OrderDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace GetOrderRating {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Slug
             */
            export type Slug = string;
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            slug: /* Slug */ Parameters.Slug;
        }
        namespace Responses {
            /**
             * Response Getorderrating
             */
            export type $200 = /* Response Getorderrating */ /* RatingDetail */ Components.Schemas.RatingDetail | null;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace GetOrderTracking {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Slug
             */
            export type Slug = string;
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            slug: /* Slug */ Parameters.Slug;
        }
        namespace Responses {
            export type $200 = /* OrderTracking */ Components.Schemas.OrderTracking;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace GetPaymentSettings {
        namespace Parameters {
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        namespace Responses {
            export type $200 = /* PaymentSettings */ Components.Schemas.PaymentSettings;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace GetProfile {
        namespace Parameters {
            /**
             * Slug
             */
            export type Slug = string;
        }
        export interface PathParameters {
            slug: /* Slug */ Parameters.Slug;
        }
        namespace Responses {
            export type $200 = /* Profile */ Components.Schemas.Profile;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace GetPromo {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        namespace Responses {
            export type $200 = /* PromoDetail */ Components.Schemas.PromoDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace GetProofPhoto {
        namespace Parameters {
            /**
             * Filename
             */
            export type FileName = string;
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            fileName: /* Filename */ Parameters.FileName;
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        namespace Responses {
            export interface $200 {
            }
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace GetRatingSummary {
        namespace Parameters {
            /**
             * Customerid
             */
            export type CustomerId = /* Customerid */ string /* uuid */ | null;
            /**
             * Orderid
             */
            export type OrderId = /* Orderid */ string /* uuid */ | null;
            /**
             * Outletid
             */
            export type OutletId = /* Outletid */ string /* uuid */ | null;
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        export interface QueryParameters {
            customerId?: /* Customerid */ Parameters.CustomerId;
            outletId?: /* Outletid */ Parameters.OutletId;
            orderId?: /* Orderid */ Parameters.OrderId;
        }
        namespace Responses {
            export type $200 = /* RatingSummary */ Components.Schemas.RatingSummary;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace GetReceipt {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        namespace Responses {
            export type $200 = /* Receipt */ Components.Schemas.Receipt;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace GetSalesReport {
        namespace Parameters {
            /**
             * Categoryid
             */
            export type CategoryId = /* Categoryid */ string /* uuid */ | null;
            /**
             * From
             */
            export type From = /* From */ string /* date */ | null;
            /**
             * Outletid
             */
            export type OutletId = /* Outletid */ string /* uuid */ | null;
            /**
             * Region
             */
            export type Region = /* Region */ string | null;
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
            /**
             * To
             */
            export type To = /* To */ string /* date */ | null;
        }
        export interface PathParameters {
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        export interface QueryParameters {
            from?: /* From */ Parameters.From;
            to?: /* To */ Parameters.To;
            region?: /* Region */ Parameters.Region;
            outletId?: /* Outletid */ Parameters.OutletId;
            categoryId?: /* Categoryid */ Parameters.CategoryId;
        }
        namespace Responses {
            export type $200 = /* SalesReport */ Components.Schemas.SalesReport;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace GetSignInMethods {
        namespace Responses {
            export type $200 = /* SignInMethods */ Components.Schemas.SignInMethods;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace GetStore {
        namespace Parameters {
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        namespace Responses {
            export type $200 = /* StoreDetail */ Components.Schemas.StoreDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace GetStorefront {
        namespace Parameters {
            /**
             * Lat
             */
            export type Lat = /* Lat */ number | null;
            /**
             * Lon
             */
            export type Lon = /* Lon */ number | null;
            /**
             * Slug
             */
            export type Slug = string;
        }
        export interface PathParameters {
            slug: /* Slug */ Parameters.Slug;
        }
        export interface QueryParameters {
            lat?: /* Lat */ Parameters.Lat;
            lon?: /* Lon */ Parameters.Lon;
        }
        namespace Responses {
            export type $200 = /* Storefront */ Components.Schemas.Storefront;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace GetStorefrontItem {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Lang
             */
            export type Lang = /* Lang */ string | null;
            /**
             * Outletid
             */
            export type OutletId = /* Outletid */ string /* uuid */ | null;
            /**
             * Slug
             */
            export type Slug = string;
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            slug: /* Slug */ Parameters.Slug;
        }
        export interface QueryParameters {
            outletId?: /* Outletid */ Parameters.OutletId;
            lang?: /* Lang */ Parameters.Lang;
        }
        namespace Responses {
            export type $200 = /* StorefrontItemDetail */ Components.Schemas.StorefrontItemDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace GetSubscription {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Slug
             */
            export type Slug = string;
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            slug: /* Slug */ Parameters.Slug;
        }
        namespace Responses {
            export type $200 = /* SubscriptionDetail */ Components.Schemas.SubscriptionDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace GetSubscriptionPlan {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        namespace Responses {
            export type $200 = /* PlanDetail */ Components.Schemas.PlanDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace ImportItems {
        namespace Parameters {
            /**
             * Dryrun
             */
            export type DryRun = boolean;
            /**
             * Outletid
             */
            export type OutletId = /* Outletid */ string /* uuid */ | null;
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
            /**
             * Updatestock
             */
            export type UpdateStock = boolean;
        }
        export interface PathParameters {
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        export interface QueryParameters {
            dryRun?: /* Dryrun */ Parameters.DryRun;
            updateStock?: /* Updatestock */ Parameters.UpdateStock;
            outletId?: /* Outletid */ Parameters.OutletId;
        }
        export type RequestBody = /* Body_importItems */ Components.Schemas.BodyImportItems;
        namespace Responses {
            export type $200 = /* ImportResult */ Components.Schemas.ImportResult;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace InviteMember {
        namespace Parameters {
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        export type RequestBody = /**
         * MemberInvite
         * A manager needs `outlet_id`, and gets the default permissions unless `perms` is given.
         */
        Components.Schemas.MemberInvite;
        namespace Responses {
            export type $201 = /* MemberDetail */ Components.Schemas.MemberDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace ListAddresses {
        namespace Parameters {
            /**
             * Slug
             */
            export type Slug = string;
        }
        export interface PathParameters {
            slug: /* Slug */ Parameters.Slug;
        }
        namespace Responses {
            export type $200 = /* Page[AddressDetail] */ Components.Schemas.PageAddressDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace ListAgentTrails {
        namespace Parameters {
            /**
             * Outletid
             */
            export type OutletId = /* Outletid */ string /* uuid */ | null;
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        export interface QueryParameters {
            outletId?: /* Outletid */ Parameters.OutletId;
        }
        namespace Responses {
            export type $200 = /* Page[AgentTrail] */ Components.Schemas.PageAgentTrail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace ListAgents {
        namespace Parameters {
            /**
             * Outletid
             */
            export type OutletId = /* Outletid */ string /* uuid */ | null;
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        export interface QueryParameters {
            outletId?: /* Outletid */ Parameters.OutletId;
        }
        namespace Responses {
            export type $200 = /* Page[AgentDetail] */ Components.Schemas.PageAgentDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace ListAlerts {
        namespace Parameters {
            /**
             * Cursor
             */
            export type Cursor = /* Cursor */ string /* uuid */ | null;
            /**
             * Limit
             */
            export type Limit = number;
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        export interface QueryParameters {
            limit?: /* Limit */ Parameters.Limit;
            cursor?: /* Cursor */ Parameters.Cursor;
        }
        namespace Responses {
            export type $200 = /* Page[AlertDetail] */ Components.Schemas.PageAlertDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace ListBanners {
        namespace Parameters {
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        namespace Responses {
            export type $200 = /* Page[BannerDetail] */ Components.Schemas.PageBannerDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace ListCampaigns {
        namespace Parameters {
            /**
             * Cursor
             */
            export type Cursor = /* Cursor */ string /* uuid */ | null;
            /**
             * Limit
             */
            export type Limit = number;
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        export interface QueryParameters {
            limit?: /* Limit */ Parameters.Limit;
            cursor?: /* Cursor */ Parameters.Cursor;
        }
        namespace Responses {
            export type $200 = /* Page[CampaignDetail] */ Components.Schemas.PageCampaignDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace ListCategories {
        namespace Parameters {
            /**
             * Outletid
             */
            export type OutletId = /* Outletid */ string /* uuid */ | null;
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        export interface QueryParameters {
            outletId?: /* Outletid */ Parameters.OutletId;
        }
        namespace Responses {
            export type $200 = /* Page[CategorySummary] */ Components.Schemas.PageCategorySummary;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace ListChatMessages {
        namespace Parameters {
            /**
             * Cursor
             */
            export type Cursor = /* Cursor */ string /* uuid */ | null;
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Limit
             */
            export type Limit = number;
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        export interface QueryParameters {
            limit?: /* Limit */ Parameters.Limit;
            cursor?: /* Cursor */ Parameters.Cursor;
        }
        namespace Responses {
            export type $200 = /* Page[ChatMessageDetail] */ Components.Schemas.PageChatMessageDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace ListChatThreads {
        namespace Parameters {
            /**
             * Cursor
             */
            export type Cursor = /* Cursor */ string /* uuid */ | null;
            /**
             * Limit
             */
            export type Limit = number;
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
            /**
             * Unread
             */
            export type Unread = boolean;
        }
        export interface PathParameters {
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        export interface QueryParameters {
            limit?: /* Limit */ Parameters.Limit;
            cursor?: /* Cursor */ Parameters.Cursor;
            unread?: /* Unread */ Parameters.Unread;
        }
        namespace Responses {
            export type $200 = /* Page[ChatThreadSummary] */ Components.Schemas.PageChatThreadSummary;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace ListCurrencies {
        namespace Responses {
            export type $200 = /* Page[Currency] */ Components.Schemas.PageCurrency;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace ListCustomerChatMessages {
        namespace Parameters {
            /**
             * Cursor
             */
            export type Cursor = /* Cursor */ string /* uuid */ | null;
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Limit
             */
            export type Limit = number;
            /**
             * Slug
             */
            export type Slug = string;
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            slug: /* Slug */ Parameters.Slug;
        }
        export interface QueryParameters {
            limit?: /* Limit */ Parameters.Limit;
            cursor?: /* Cursor */ Parameters.Cursor;
        }
        namespace Responses {
            export type $200 = /* Page[ChatMessageDetail] */ Components.Schemas.PageChatMessageDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace ListCustomerOrders {
        namespace Parameters {
            /**
             * Cursor
             */
            export type Cursor = /* Cursor */ string /* uuid */ | null;
            /**
             * Customerid
             */
            export type CustomerId = /* Customerid */ string /* uuid */ | null;
            /**
             * Late
             */
            export type Late = boolean;
            /**
             * Limit
             */
            export type Limit = number;
            /**
             * Outletid
             */
            export type OutletId = /* Outletid */ string /* uuid */ | null;
            /**
             * Q
             */
            export type Q = string;
            /**
             * Slug
             */
            export type Slug = string;
            /**
             * Status
             */
            export type Status = [
                /* OrderStatus */ Components.Schemas.OrderStatus?,
                /* OrderStatus */ Components.Schemas.OrderStatus?,
                /* OrderStatus */ Components.Schemas.OrderStatus?,
                /* OrderStatus */ Components.Schemas.OrderStatus?,
                /* OrderStatus */ Components.Schemas.OrderStatus?,
                /* OrderStatus */ Components.Schemas.OrderStatus?,
                /* OrderStatus */ Components.Schemas.OrderStatus?
            ];
        }
        export interface PathParameters {
            slug: /* Slug */ Parameters.Slug;
        }
        export interface QueryParameters {
            limit?: /* Limit */ Parameters.Limit;
            cursor?: /* Cursor */ Parameters.Cursor;
            q?: /* Q */ Parameters.Q;
            status?: /* Status */ Parameters.Status;
            outletId?: /* Outletid */ Parameters.OutletId;
            customerId?: /* Customerid */ Parameters.CustomerId;
            late?: /* Late */ Parameters.Late;
        }
        namespace Responses {
            export type $200 = /* Page[OrderSummary] */ Components.Schemas.PageOrderSummary;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace ListCustomers {
        namespace Parameters {
            /**
             * Cursor
             */
            export type Cursor = /* Cursor */ string /* uuid */ | null;
            /**
             * Limit
             */
            export type Limit = number;
            /**
             * Q
             */
            export type Q = string;
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        export interface QueryParameters {
            limit?: /* Limit */ Parameters.Limit;
            cursor?: /* Cursor */ Parameters.Cursor;
            q?: /* Q */ Parameters.Q;
        }
        namespace Responses {
            export type $200 = /* Page[CustomerSummary] */ Components.Schemas.PageCustomerSummary;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace ListDeletionBlockers {
        namespace Responses {
            export type $200 = /* Page[DeletionBlocker] */ Components.Schemas.PageDeletionBlocker;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace ListFailedRefunds {
        namespace Parameters {
            /**
             * Cursor
             */
            export type Cursor = /* Cursor */ string /* uuid */ | null;
            /**
             * Limit
             */
            export type Limit = number;
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        export interface QueryParameters {
            limit?: /* Limit */ Parameters.Limit;
            cursor?: /* Cursor */ Parameters.Cursor;
        }
        namespace Responses {
            export type $200 = /* Page[RefundDetail] */ Components.Schemas.PageRefundDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace ListGiftCardRedemptions {
        namespace Parameters {
            /**
             * Cursor
             */
            export type Cursor = /* Cursor */ string /* uuid */ | null;
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Limit
             */
            export type Limit = number;
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        export interface QueryParameters {
            limit?: /* Limit */ Parameters.Limit;
            cursor?: /* Cursor */ Parameters.Cursor;
        }
        namespace Responses {
            export type $200 = /* Page[Redemption] */ Components.Schemas.PageRedemption;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace ListGiftCards {
        namespace Parameters {
            /**
             * Cursor
             */
            export type Cursor = /* Cursor */ string /* uuid */ | null;
            /**
             * Limit
             */
            export type Limit = number;
            /**
             * Q
             */
            export type Q = string;
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        export interface QueryParameters {
            limit?: /* Limit */ Parameters.Limit;
            cursor?: /* Cursor */ Parameters.Cursor;
            q?: /* Q */ Parameters.Q;
        }
        namespace Responses {
            export type $200 = /* Page[GiftCardDetail] */ Components.Schemas.PageGiftCardDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace ListInboxMessages {
        namespace Parameters {
            /**
             * Cursor
             */
            export type Cursor = /* Cursor */ string /* uuid */ | null;
            /**
             * Limit
             */
            export type Limit = number;
            /**
             * Slug
             */
            export type Slug = string;
        }
        export interface PathParameters {
            slug: /* Slug */ Parameters.Slug;
        }
        export interface QueryParameters {
            limit?: /* Limit */ Parameters.Limit;
            cursor?: /* Cursor */ Parameters.Cursor;
        }
        namespace Responses {
            export type $200 = /* Page[InboxMessageDetail] */ Components.Schemas.PageInboxMessageDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace ListItems {
        namespace Parameters {
            /**
             * Active
             */
            export type Active = /* Active */ boolean | null;
            /**
             * Categoryid
             */
            export type CategoryId = /* Categoryid */ string /* uuid */ | null;
            /**
             * Cursor
             */
            export type Cursor = /* Cursor */ string /* ^[0-9]{1,10}-[0-9a-f]{32}$ */ | null;
            /**
             * Limit
             */
            export type Limit = number;
            /**
             * Lowstock
             */
            export type LowStock = boolean;
            /**
             * Missinglang
             */
            export type MissingLang = /* Missinglang */ string | null;
            /**
             * Outletid
             */
            export type OutletId = /* Outletid */ string /* uuid */ | null;
            /**
             * Q
             */
            export type Q = string;
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        export interface QueryParameters {
            limit?: /* Limit */ Parameters.Limit;
            cursor?: /* Cursor */ Parameters.Cursor;
            q?: /* Q */ Parameters.Q;
            outletId?: /* Outletid */ Parameters.OutletId;
            categoryId?: /* Categoryid */ Parameters.CategoryId;
            active?: /* Active */ Parameters.Active;
            lowStock?: /* Lowstock */ Parameters.LowStock;
            missingLang?: /* Missinglang */ Parameters.MissingLang;
        }
        namespace Responses {
            export type $200 = /* ItemPage */ Components.Schemas.ItemPage;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace ListLanguageCoverage {
        namespace Parameters {
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        namespace Responses {
            export type $200 = /* Page[LanguageCoverage] */ Components.Schemas.PageLanguageCoverage;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace ListMembers {
        namespace Parameters {
            /**
             * Cursor
             */
            export type Cursor = /* Cursor */ string /* uuid */ | null;
            /**
             * Limit
             */
            export type Limit = number;
            /**
             * Outletid
             */
            export type OutletId = /* Outletid */ string /* uuid */ | null;
            /**
             * Status
             */
            export type Status = /* Status */ ("invited" | "active") | null;
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        export interface QueryParameters {
            limit?: /* Limit */ Parameters.Limit;
            cursor?: /* Cursor */ Parameters.Cursor;
            outletId?: /* Outletid */ Parameters.OutletId;
            status?: /* Status */ Parameters.Status;
        }
        namespace Responses {
            export type $200 = /* Page[MemberDetail] */ Components.Schemas.PageMemberDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace ListOrderRefunds {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        namespace Responses {
            export type $200 = /* Page[RefundDetail] */ Components.Schemas.PageRefundDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace ListOrderedItems {
        namespace Parameters {
            /**
             * Lang
             */
            export type Lang = /* Lang */ string | null;
            /**
             * Outletid
             */
            export type OutletId = /* Outletid */ string /* uuid */ | null;
            /**
             * Slug
             */
            export type Slug = string;
        }
        export interface PathParameters {
            slug: /* Slug */ Parameters.Slug;
        }
        export interface QueryParameters {
            outletId?: /* Outletid */ Parameters.OutletId;
            lang?: /* Lang */ Parameters.Lang;
        }
        namespace Responses {
            export type $200 = /* Page[StorefrontItem] */ Components.Schemas.PageStorefrontItem;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace ListOrders {
        namespace Parameters {
            /**
             * Cursor
             */
            export type Cursor = /* Cursor */ string /* uuid */ | null;
            /**
             * Customerid
             */
            export type CustomerId = /* Customerid */ string /* uuid */ | null;
            /**
             * Late
             */
            export type Late = boolean;
            /**
             * Limit
             */
            export type Limit = number;
            /**
             * Outletid
             */
            export type OutletId = /* Outletid */ string /* uuid */ | null;
            /**
             * Q
             */
            export type Q = string;
            /**
             * Status
             */
            export type Status = [
                /* OrderStatus */ Components.Schemas.OrderStatus?,
                /* OrderStatus */ Components.Schemas.OrderStatus?,
                /* OrderStatus */ Components.Schemas.OrderStatus?,
                /* OrderStatus */ Components.Schemas.OrderStatus?,
                /* OrderStatus */ Components.Schemas.OrderStatus?,
                /* OrderStatus */ Components.Schemas.OrderStatus?,
                /* OrderStatus */ Components.Schemas.OrderStatus?
            ];
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        export interface QueryParameters {
            limit?: /* Limit */ Parameters.Limit;
            cursor?: /* Cursor */ Parameters.Cursor;
            q?: /* Q */ Parameters.Q;
            status?: /* Status */ Parameters.Status;
            outletId?: /* Outletid */ Parameters.OutletId;
            customerId?: /* Customerid */ Parameters.CustomerId;
            late?: /* Late */ Parameters.Late;
        }
        namespace Responses {
            export type $200 = /* Page[OrderSummary] */ Components.Schemas.PageOrderSummary;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace ListOutlets {
        namespace Parameters {
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        namespace Responses {
            export type $200 = /* Page[OutletDetail] */ Components.Schemas.PageOutletDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace ListPromoRedemptions {
        namespace Parameters {
            /**
             * Cursor
             */
            export type Cursor = /* Cursor */ string /* uuid */ | null;
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Limit
             */
            export type Limit = number;
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        export interface QueryParameters {
            limit?: /* Limit */ Parameters.Limit;
            cursor?: /* Cursor */ Parameters.Cursor;
        }
        namespace Responses {
            export type $200 = /* Page[Redemption] */ Components.Schemas.PageRedemption;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace ListPromos {
        namespace Parameters {
            /**
             * Cursor
             */
            export type Cursor = /* Cursor */ string /* uuid */ | null;
            /**
             * Limit
             */
            export type Limit = number;
            /**
             * Q
             */
            export type Q = string;
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        export interface QueryParameters {
            limit?: /* Limit */ Parameters.Limit;
            cursor?: /* Cursor */ Parameters.Cursor;
            q?: /* Q */ Parameters.Q;
        }
        namespace Responses {
            export type $200 = /* Page[PromoSummary] */ Components.Schemas.PagePromoSummary;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace ListRatings {
        namespace Parameters {
            /**
             * Cursor
             */
            export type Cursor = /* Cursor */ string /* uuid */ | null;
            /**
             * Customerid
             */
            export type CustomerId = /* Customerid */ string /* uuid */ | null;
            /**
             * Limit
             */
            export type Limit = number;
            /**
             * Orderid
             */
            export type OrderId = /* Orderid */ string /* uuid */ | null;
            /**
             * Outletid
             */
            export type OutletId = /* Outletid */ string /* uuid */ | null;
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        export interface QueryParameters {
            customerId?: /* Customerid */ Parameters.CustomerId;
            outletId?: /* Outletid */ Parameters.OutletId;
            orderId?: /* Orderid */ Parameters.OrderId;
            limit?: /* Limit */ Parameters.Limit;
            cursor?: /* Cursor */ Parameters.Cursor;
        }
        namespace Responses {
            export type $200 = /* Page[RatingDetail] */ Components.Schemas.PageRatingDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace ListScheduleEntries {
        namespace Parameters {
            /**
             * Date
             */
            export type Date = string; // date
            /**
             * Outletid
             */
            export type OutletId = /* Outletid */ string /* uuid */ | null;
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        export interface QueryParameters {
            date: /* Date */ Parameters.Date /* date */;
            outletId?: /* Outletid */ Parameters.OutletId;
        }
        namespace Responses {
            export type $200 = /* Page[ScheduleEntry] */ Components.Schemas.PageScheduleEntry;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace ListSegments {
        namespace Parameters {
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        namespace Responses {
            export type $200 = /* Page[SegmentDetail] */ Components.Schemas.PageSegmentDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace ListSlots {
        namespace Parameters {
            /**
             * Collectionend
             */
            export type CollectionEnd = /* Collectionend */ string /* date-time */ | null;
            /**
             * Durationmin
             */
            export type DurationMin = /* Durationmin */ number | null;
            /**
             * Outletid
             */
            export type OutletId = string; // uuid
            /**
             * Slug
             */
            export type Slug = string;
        }
        export interface PathParameters {
            slug: /* Slug */ Parameters.Slug;
        }
        export interface QueryParameters {
            outletId: /* Outletid */ Parameters.OutletId /* uuid */;
            durationMin?: /* Durationmin */ Parameters.DurationMin;
            collectionEnd?: /* Collectionend */ Parameters.CollectionEnd;
        }
        namespace Responses {
            export type $200 = /* Page[Slot] */ Components.Schemas.PageSlot;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace ListStock {
        namespace Parameters {
            /**
             * Cursor
             */
            export type Cursor = /* Cursor */ string /* uuid */ | null;
            /**
             * Itemid
             */
            export type ItemId = /* Itemid */ string /* uuid */ | null;
            /**
             * Limit
             */
            export type Limit = number;
            /**
             * Outletid
             */
            export type OutletId = /* Outletid */ string /* uuid */ | null;
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        export interface QueryParameters {
            limit?: /* Limit */ Parameters.Limit;
            cursor?: /* Cursor */ Parameters.Cursor;
            itemId?: /* Itemid */ Parameters.ItemId;
            outletId?: /* Outletid */ Parameters.OutletId;
        }
        namespace Responses {
            export type $200 = /* Page[StockDetail] */ Components.Schemas.PageStockDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace ListStorefrontBanners {
        namespace Parameters {
            /**
             * Lang
             */
            export type Lang = /* Lang */ string | null;
            /**
             * Slug
             */
            export type Slug = string;
        }
        export interface PathParameters {
            slug: /* Slug */ Parameters.Slug;
        }
        export interface QueryParameters {
            lang?: /* Lang */ Parameters.Lang;
        }
        namespace Responses {
            export type $200 = /* Page[StorefrontBanner] */ Components.Schemas.PageStorefrontBanner;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace ListStorefrontCategories {
        namespace Parameters {
            /**
             * Lang
             */
            export type Lang = /* Lang */ string | null;
            /**
             * Outletid
             */
            export type OutletId = /* Outletid */ string /* uuid */ | null;
            /**
             * Slug
             */
            export type Slug = string;
        }
        export interface PathParameters {
            slug: /* Slug */ Parameters.Slug;
        }
        export interface QueryParameters {
            outletId?: /* Outletid */ Parameters.OutletId;
            lang?: /* Lang */ Parameters.Lang;
        }
        namespace Responses {
            export type $200 = /* Page[StorefrontCategory] */ Components.Schemas.PageStorefrontCategory;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace ListStorefrontItems {
        namespace Parameters {
            /**
             * Categoryid
             */
            export type CategoryId = /* Categoryid */ string /* uuid */ | null;
            /**
             * Cursor
             */
            export type Cursor = /* Cursor */ string /* uuid */ | null;
            /**
             * Lang
             */
            export type Lang = /* Lang */ string | null;
            /**
             * Limit
             */
            export type Limit = number;
            /**
             * Outletid
             */
            export type OutletId = /* Outletid */ string /* uuid */ | null;
            /**
             * Q
             */
            export type Q = string;
            /**
             * Slug
             */
            export type Slug = string;
        }
        export interface PathParameters {
            slug: /* Slug */ Parameters.Slug;
        }
        export interface QueryParameters {
            limit?: /* Limit */ Parameters.Limit;
            cursor?: /* Cursor */ Parameters.Cursor;
            q?: /* Q */ Parameters.Q;
            outletId?: /* Outletid */ Parameters.OutletId;
            lang?: /* Lang */ Parameters.Lang;
            categoryId?: /* Categoryid */ Parameters.CategoryId;
        }
        namespace Responses {
            export type $200 = /* Page[StorefrontItem] */ Components.Schemas.PageStorefrontItem;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace ListSubscribers {
        namespace Parameters {
            /**
             * Cursor
             */
            export type Cursor = /* Cursor */ string /* uuid */ | null;
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Limit
             */
            export type Limit = number;
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        export interface QueryParameters {
            limit?: /* Limit */ Parameters.Limit;
            cursor?: /* Cursor */ Parameters.Cursor;
        }
        namespace Responses {
            export type $200 = /* Page[Subscriber] */ Components.Schemas.PageSubscriber;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace ListSubscriptionOffers {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Slug
             */
            export type Slug = string;
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            slug: /* Slug */ Parameters.Slug;
        }
        namespace Responses {
            export type $200 = /* Page[PlanSummary] */ Components.Schemas.PagePlanSummary;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace ListSubscriptionPlans {
        namespace Parameters {
            /**
             * Cursor
             */
            export type Cursor = /* Cursor */ string /* uuid */ | null;
            /**
             * Limit
             */
            export type Limit = number;
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        export interface QueryParameters {
            limit?: /* Limit */ Parameters.Limit;
            cursor?: /* Cursor */ Parameters.Cursor;
        }
        namespace Responses {
            export type $200 = /* Page[PlanDetail] */ Components.Schemas.PagePlanDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace ListSubscriptions {
        namespace Parameters {
            /**
             * Cursor
             */
            export type Cursor = /* Cursor */ string /* uuid */ | null;
            /**
             * Limit
             */
            export type Limit = number;
            /**
             * Slug
             */
            export type Slug = string;
        }
        export interface PathParameters {
            slug: /* Slug */ Parameters.Slug;
        }
        export interface QueryParameters {
            limit?: /* Limit */ Parameters.Limit;
            cursor?: /* Cursor */ Parameters.Cursor;
        }
        namespace Responses {
            export type $200 = /* Page[SubscriptionDetail] */ Components.Schemas.PageSubscriptionDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace ListTasks {
        namespace Parameters {
            /**
             * Agentid
             */
            export type AgentId = /* Agentid */ string /* uuid */ | null;
            /**
             * Cursor
             */
            export type Cursor = /* Cursor */ string /* uuid */ | null;
            /**
             * Limit
             */
            export type Limit = number;
            /**
             * Outletid
             */
            export type OutletId = /* Outletid */ string /* uuid */ | null;
            /**
             * Status
             */
            export type Status = [
                /* TaskStatus */ Components.Schemas.TaskStatus?,
                /* TaskStatus */ Components.Schemas.TaskStatus?,
                /* TaskStatus */ Components.Schemas.TaskStatus?,
                /* TaskStatus */ Components.Schemas.TaskStatus?,
                /* TaskStatus */ Components.Schemas.TaskStatus?
            ];
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
            /**
             * Unresolved
             */
            export type Unresolved = boolean;
        }
        export interface PathParameters {
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        export interface QueryParameters {
            limit?: /* Limit */ Parameters.Limit;
            cursor?: /* Cursor */ Parameters.Cursor;
            status?: /* Status */ Parameters.Status;
            outletId?: /* Outletid */ Parameters.OutletId;
            agentId?: /* Agentid */ Parameters.AgentId;
            unresolved?: /* Unresolved */ Parameters.Unresolved;
        }
        namespace Responses {
            export type $200 = /* Page[TaskListItem] */ Components.Schemas.PageTaskListItem;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace ListTimeZones {
        namespace Responses {
            export type $200 = /* Page[TimeZoneOption] */ Components.Schemas.PageTimeZoneOption;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace ListUnreadCustomerChats {
        namespace Parameters {
            /**
             * Slug
             */
            export type Slug = string;
        }
        export interface PathParameters {
            slug: /* Slug */ Parameters.Slug;
        }
        namespace Responses {
            export type $200 = /* Page[ChatReadState] */ Components.Schemas.PageChatReadState;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace ListVendorPreviews {
        namespace Parameters {
            /**
             * Slug
             */
            export type Slug = string;
        }
        export interface PathParameters {
            slug: /* Slug */ Parameters.Slug;
        }
        namespace Responses {
            export type $200 = /* Page[VendorPreview] */ Components.Schemas.PageVendorPreview;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace ListWaitingInvites {
        namespace Responses {
            export type $200 = /* Page[Invite] */ Components.Schemas.PageInvite;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace MarkAlertsRead {
        namespace Parameters {
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        export type RequestBody = /* AlertReadInput */ Components.Schemas.AlertReadInput;
        namespace Responses {
            export interface $204 {
            }
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace MarkChatRead {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        export type RequestBody = /* ChatReadInput */ Components.Schemas.ChatReadInput;
        namespace Responses {
            export interface $204 {
            }
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace MarkCustomerChatRead {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Slug
             */
            export type Slug = string;
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            slug: /* Slug */ Parameters.Slug;
        }
        export type RequestBody = /* ChatReadInput */ Components.Schemas.ChatReadInput;
        namespace Responses {
            export interface $204 {
            }
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace MarkInboxRead {
        namespace Parameters {
            /**
             * Slug
             */
            export type Slug = string;
        }
        export interface PathParameters {
            slug: /* Slug */ Parameters.Slug;
        }
        export type RequestBody = /* InboxReadMarker */ Components.Schemas.InboxReadMarker;
        namespace Responses {
            export interface $204 {
            }
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace MarkOrderReady {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        namespace Responses {
            export type $200 = /* OrderDetail */ Components.Schemas.OrderDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace PauseSubscription {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Slug
             */
            export type Slug = string;
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            slug: /* Slug */ Parameters.Slug;
        }
        namespace Responses {
            export type $200 = /* SubscriptionDetail */ Components.Schemas.SubscriptionDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace PayOrder {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
            export type ReturnTarget = /* ReturnTarget */ Components.Schemas.ReturnTarget;
            /**
             * Slug
             */
            export type Slug = string;
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            slug: /* Slug */ Parameters.Slug;
        }
        export interface QueryParameters {
            returnTarget?: Parameters.ReturnTarget;
        }
        namespace Responses {
            export type $200 = /* PaymentStart */ Components.Schemas.PaymentStart;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace PickUpTask {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        namespace Responses {
            export type $200 = /* TaskSummary */ Components.Schemas.TaskSummary;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace PlaceOrder {
        export interface HeaderParameters {
            "Idempotency-Key"?: /* Idempotency-Key */ Parameters.IdempotencyKey;
        }
        namespace Parameters {
            /**
             * Idempotency-Key
             */
            export type IdempotencyKey = /* Idempotency-Key */ string | null;
            /**
             * Slug
             */
            export type Slug = string;
        }
        export interface PathParameters {
            slug: /* Slug */ Parameters.Slug;
        }
        export type RequestBody = /* CheckoutRequest */ Components.Schemas.CheckoutRequest;
        namespace Responses {
            export type $201 = /**
             * CustomerOrder
             * An order as its customer sees it. A route with this return type sends no other field of an `OrderDetail`.
             */
            Components.Schemas.CustomerOrder;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace PlaceSubscriptionOrder {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Slug
             */
            export type Slug = string;
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            slug: /* Slug */ Parameters.Slug;
        }
        namespace Responses {
            export type $200 = /**
             * CustomerOrder
             * An order as its customer sees it. A route with this return type sends no other field of an `OrderDetail`.
             */
            Components.Schemas.CustomerOrder;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace QuoteCart {
        namespace Parameters {
            /**
             * Slug
             */
            export type Slug = string;
        }
        export interface PathParameters {
            slug: /* Slug */ Parameters.Slug;
        }
        export type RequestBody = /* QuoteRequest */ Components.Schemas.QuoteRequest;
        namespace Responses {
            export type $200 = /* Quote */ Components.Schemas.Quote;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace QuoteSubscription {
        namespace Parameters {
            /**
             * Slug
             */
            export type Slug = string;
        }
        export interface PathParameters {
            slug: /* Slug */ Parameters.Slug;
        }
        export type RequestBody = /* SubscriptionQuoteRequest */ Components.Schemas.SubscriptionQuoteRequest;
        namespace Responses {
            export type $200 = /* Quote */ Components.Schemas.Quote;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace RateOrder {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Slug
             */
            export type Slug = string;
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            slug: /* Slug */ Parameters.Slug;
        }
        export type RequestBody = /* RatingInput */ Components.Schemas.RatingInput;
        namespace Responses {
            export type $201 = /* RatingDetail */ Components.Schemas.RatingDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace ReceiveAppleCallback {
        export type RequestBody = /* AppleCallback */ Components.Schemas.AppleCallback;
        namespace Responses {
            export interface $303 {
            }
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace RefreshOrderPayment {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Slug
             */
            export type Slug = string;
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            slug: /* Slug */ Parameters.Slug;
        }
        namespace Responses {
            export type $200 = /**
             * CustomerOrder
             * An order as its customer sees it. A route with this return type sends no other field of an `OrderDetail`.
             */
            Components.Schemas.CustomerOrder;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace RefundOrder {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        export type RequestBody = /* RefundInput */ Components.Schemas.RefundInput;
        namespace Responses {
            export type $200 = /* OrderDetail */ Components.Schemas.OrderDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace RejectOrder {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        export type RequestBody = /* ReasonInput */ Components.Schemas.ReasonInput;
        namespace Responses {
            export type $200 = /* OrderDetail */ Components.Schemas.OrderDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace RemoveMember {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        namespace Responses {
            export interface $204 {
            }
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace RenameCategory {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        export type RequestBody = /* CategoryInput */ Components.Schemas.CategoryInput;
        namespace Responses {
            export type $200 = /* CategoryDetail */ Components.Schemas.CategoryDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace ReorderCategories {
        namespace Parameters {
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        export type RequestBody = /* CategoryOrder */ Components.Schemas.CategoryOrder;
        namespace Responses {
            export interface $204 {
            }
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace ReportLocationPermission {
        namespace Parameters {
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        export type RequestBody = /* LocationPermissionInput */ Components.Schemas.LocationPermissionInput;
        namespace Responses {
            export type $200 = /* AgentDetail */ Components.Schemas.AgentDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace ResendInvite {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        namespace Responses {
            export type $200 = /* MemberDetail */ Components.Schemas.MemberDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace RestartPromo {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        namespace Responses {
            export type $200 = /* PromoDetail */ Components.Schemas.PromoDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace ResumeSubscription {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Slug
             */
            export type Slug = string;
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            slug: /* Slug */ Parameters.Slug;
        }
        namespace Responses {
            export type $200 = /* SubscriptionDetail */ Components.Schemas.SubscriptionDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace RetryRefund {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        namespace Responses {
            export type $200 = /* RefundDetail */ Components.Schemas.RefundDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace RetryTask {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        namespace Responses {
            export type $200 = /* TaskSummary */ Components.Schemas.TaskSummary;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace SearchPlaces {
        namespace Parameters {
            /**
             * Lat
             */
            export type Lat = /* Lat */ number | null;
            /**
             * Lon
             */
            export type Lon = /* Lon */ number | null;
            /**
             * Q
             */
            export type Q = string;
            /**
             * Timezone
             */
            export type TimeZone = /* Timezone */ string | null;
        }
        export interface QueryParameters {
            q: /* Q */ Parameters.Q;
            lat?: /* Lat */ Parameters.Lat;
            lon?: /* Lon */ Parameters.Lon;
            timeZone?: /* Timezone */ Parameters.TimeZone;
        }
        namespace Responses {
            export type $200 = /* Page[PlaceDetail] */ Components.Schemas.PagePlaceDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace SearchStores {
        namespace Parameters {
            /**
             * Cursor
             */
            export type Cursor = /* Cursor */ string /* uuid */ | null;
            /**
             * Limit
             */
            export type Limit = number;
            /**
             * Q
             */
            export type Q = string;
        }
        export interface QueryParameters {
            limit?: /* Limit */ Parameters.Limit;
            cursor?: /* Cursor */ Parameters.Cursor;
            q?: /* Q */ Parameters.Q;
        }
        namespace Responses {
            export type $200 = /* Page[StoreListing] */ Components.Schemas.PageStoreListing;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace SendCampaign {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        namespace Responses {
            export type $200 = /* CampaignDetail */ Components.Schemas.CampaignDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace SendChatMessage {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        export type RequestBody = /* ChatMessageInput */ Components.Schemas.ChatMessageInput;
        namespace Responses {
            export type $201 = /* ChatMessageDetail */ Components.Schemas.ChatMessageDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace SendCustomerChatMessage {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Slug
             */
            export type Slug = string;
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            slug: /* Slug */ Parameters.Slug;
        }
        export type RequestBody = /* ChatMessageInput */ Components.Schemas.ChatMessageInput;
        namespace Responses {
            export type $201 = /* ChatMessageDetail */ Components.Schemas.ChatMessageDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace SendSignInCode {
        export type RequestBody = /* SignInCodeRequest */ Components.Schemas.SignInCodeRequest;
        namespace Responses {
            export interface $204 {
            }
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace SendTestEmail {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        namespace Responses {
            export interface $204 {
            }
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace SetAgentDuty {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        export type RequestBody = /* DutyInput */ Components.Schemas.DutyInput;
        namespace Responses {
            export type $200 = /* AgentDetail */ Components.Schemas.AgentDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace SetOutletPaused {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        export type RequestBody = /* OutletPause */ Components.Schemas.OutletPause;
        namespace Responses {
            export type $200 = /* OutletDetail */ Components.Schemas.OutletDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace SetOwnDuty {
        namespace Parameters {
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        export type RequestBody = /* DutyInput */ Components.Schemas.DutyInput;
        namespace Responses {
            export type $200 = /* AgentDetail */ Components.Schemas.AgentDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace SettleRefundInCash {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        namespace Responses {
            export type $200 = /* RefundDetail */ Components.Schemas.RefundDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace SkipSubscriptionCycle {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Slug
             */
            export type Slug = string;
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            slug: /* Slug */ Parameters.Slug;
        }
        export type RequestBody = /* CycleSkip */ Components.Schemas.CycleSkip;
        namespace Responses {
            export type $200 = /* SubscriptionDetail */ Components.Schemas.SubscriptionDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace StartAppleSignIn {
        namespace Parameters {
            /**
             * Code Challenge
             */
            export type CodeChallenge = string; // ^[A-Za-z0-9_-]{43}$
            /**
             * Redirect Uri
             */
            export type RedirectUri = string;
            /**
             * State
             */
            export type State = string;
        }
        export interface QueryParameters {
            state: /* State */ Parameters.State;
            redirect_uri: /* Redirect Uri */ Parameters.RedirectUri;
            code_challenge: /* Code Challenge */ Parameters.CodeChallenge /* ^[A-Za-z0-9_-]{43}$ */;
        }
        namespace Responses {
            export interface $303 {
            }
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace StopCampaign {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        namespace Responses {
            export type $200 = /* CampaignDetail */ Components.Schemas.CampaignDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace SwitchToCash {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Slug
             */
            export type Slug = string;
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            slug: /* Slug */ Parameters.Slug;
        }
        namespace Responses {
            export type $200 = /**
             * CustomerOrder
             * An order as its customer sees it. A route with this return type sends no other field of an `OrderDetail`.
             */
            Components.Schemas.CustomerOrder;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace UpdateAccount {
        export type RequestBody = /* UserUpdate */ Components.Schemas.UserUpdate;
        namespace Responses {
            export type $200 = /* Account */ Components.Schemas.Account;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace UpdateAddress {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Slug
             */
            export type Slug = string;
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            slug: /* Slug */ Parameters.Slug;
        }
        export type RequestBody = /* AddressInput */ Components.Schemas.AddressInput;
        namespace Responses {
            export type $200 = /* AddressDetail */ Components.Schemas.AddressDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace UpdateBanner {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        export type RequestBody = /* BannerInput */ Components.Schemas.BannerInput;
        namespace Responses {
            export type $200 = /* BannerDetail */ Components.Schemas.BannerDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace UpdateCampaign {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        export type RequestBody = /* CampaignInput */ Components.Schemas.CampaignInput;
        namespace Responses {
            export type $200 = /* CampaignDetail */ Components.Schemas.CampaignDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace UpdateCustomerNote {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        export type RequestBody = /* CustomerNoteInput */ Components.Schemas.CustomerNoteInput;
        namespace Responses {
            export type $200 = /* CustomerDetail */ Components.Schemas.CustomerDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace UpdateGiftCard {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        export type RequestBody = /* GiftCardUpdate */ Components.Schemas.GiftCardUpdate;
        namespace Responses {
            export type $200 = /* GiftCardDetail */ Components.Schemas.GiftCardDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace UpdateItem {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        export type RequestBody = /* ItemUpdate */ Components.Schemas.ItemUpdate;
        namespace Responses {
            export type $200 = /* ItemDetail */ Components.Schemas.ItemDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace UpdateMember {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        export type RequestBody = /* MemberUpdate */ Components.Schemas.MemberUpdate;
        namespace Responses {
            export type $200 = /* MemberDetail */ Components.Schemas.MemberDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace UpdateOutlet {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        export type RequestBody = /* OutletUpdate */ Components.Schemas.OutletUpdate;
        namespace Responses {
            export type $200 = /* OutletDetail */ Components.Schemas.OutletDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace UpdateProfile {
        namespace Parameters {
            /**
             * Slug
             */
            export type Slug = string;
        }
        export interface PathParameters {
            slug: /* Slug */ Parameters.Slug;
        }
        export type RequestBody = /* ProfileUpdate */ Components.Schemas.ProfileUpdate;
        namespace Responses {
            export type $200 = /* Profile */ Components.Schemas.Profile;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace UpdatePromo {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        export type RequestBody = /* PromoInput */ Components.Schemas.PromoInput;
        namespace Responses {
            export type $200 = /* PromoDetail */ Components.Schemas.PromoDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace UpdateSegment {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        export type RequestBody = /* SegmentInput */ Components.Schemas.SegmentInput;
        namespace Responses {
            export type $200 = /* SegmentDetail */ Components.Schemas.SegmentDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace UpdateStock {
        namespace Parameters {
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        export type RequestBody = /* StockUpdate */ Components.Schemas.StockUpdate;
        namespace Responses {
            export type $200 = /* StockDetail */ Components.Schemas.StockDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace UpdateStore {
        namespace Parameters {
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        export type RequestBody = /* StoreUpdate */ Components.Schemas.StoreUpdate;
        namespace Responses {
            export type $200 = /* StoreDetail */ Components.Schemas.StoreDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace UpdateSubscription {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Slug
             */
            export type Slug = string;
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            slug: /* Slug */ Parameters.Slug;
        }
        export type RequestBody = /* SubscriptionUpdate */ Components.Schemas.SubscriptionUpdate;
        namespace Responses {
            export type $200 = /* SubscriptionDetail */ Components.Schemas.SubscriptionDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace UpdateSubscriptionPlan {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        export type RequestBody = /* PlanUpdate */ Components.Schemas.PlanUpdate;
        namespace Responses {
            export type $200 = /* PlanDetail */ Components.Schemas.PlanDetail;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace UploadImage {
        export type RequestBody = /* Body_uploadImage */ Components.Schemas.BodyUploadImage;
        namespace Responses {
            export type $201 = /* UploadedImage */ Components.Schemas.UploadedImage;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace UploadLocations {
        namespace Parameters {
            /**
             * Storeid
             */
            export type StoreId = string; // uuid
        }
        export interface PathParameters {
            storeId: /* Storeid */ Parameters.StoreId /* uuid */;
        }
        export type RequestBody = /* LocationBatch */ Components.Schemas.LocationBatch;
        namespace Responses {
            export type $200 = /* AgentStatus */ Components.Schemas.AgentStatus;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
    namespace VerifySignInCode {
        export type RequestBody = /* SignInCodeVerification */ Components.Schemas.SignInCodeVerification;
        namespace Responses {
            export type $200 = /* SignInResult */ Components.Schemas.SignInResult;
            export type $4XX = /* ErrorBody */ Components.Schemas.ErrorBody;
        }
    }
}
 

export interface OperationMethods {
  /**
   * listStorefrontItems - List Storefront Items
   */
  'listStorefrontItems'(
    parameters: Parameters<Paths.ListStorefrontItems.QueryParameters & Paths.ListStorefrontItems.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.ListStorefrontItems.Responses.$200>
  /**
   * listStorefrontCategories - List Storefront Categories
   */
  'listStorefrontCategories'(
    parameters: Parameters<Paths.ListStorefrontCategories.QueryParameters & Paths.ListStorefrontCategories.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.ListStorefrontCategories.Responses.$200>
  /**
   * listVendorPreviews - List Vendor Previews
   */
  'listVendorPreviews'(
    parameters: Parameters<Paths.ListVendorPreviews.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.ListVendorPreviews.Responses.$200>
  /**
   * listOrders - List Orders
   */
  'listOrders'(
    parameters: Parameters<Paths.ListOrders.QueryParameters & Paths.ListOrders.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.ListOrders.Responses.$200>
  /**
   * getOrder - Get Order
   */
  'getOrder'(
    parameters: Parameters<Paths.GetOrder.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.GetOrder.Responses.$200>
  /**
   * acceptOrder - Accept Order
   */
  'acceptOrder'(
    parameters: Parameters<Paths.AcceptOrder.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.AcceptOrder.Responses.$200>
  /**
   * markOrderReady - Mark Order Ready
   */
  'markOrderReady'(
    parameters: Parameters<Paths.MarkOrderReady.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.MarkOrderReady.Responses.$200>
  /**
   * rejectOrder - Reject Order
   */
  'rejectOrder'(
    parameters: Parameters<Paths.RejectOrder.PathParameters>,
    data?: Paths.RejectOrder.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.RejectOrder.Responses.$200>
  /**
   * cancelOrder - Cancel Order
   */
  'cancelOrder'(
    parameters: Parameters<Paths.CancelOrder.PathParameters>,
    data?: Paths.CancelOrder.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.CancelOrder.Responses.$200>
  /**
   * editOrderLine - Edit Order Line
   */
  'editOrderLine'(
    parameters: Parameters<Paths.EditOrderLine.PathParameters>,
    data?: Paths.EditOrderLine.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.EditOrderLine.Responses.$200>
  /**
   * listSlots - List Slots
   */
  'listSlots'(
    parameters: Parameters<Paths.ListSlots.QueryParameters & Paths.ListSlots.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.ListSlots.Responses.$200>
  /**
   * quoteCart - Quote Cart
   */
  'quoteCart'(
    parameters: Parameters<Paths.QuoteCart.PathParameters>,
    data?: Paths.QuoteCart.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.QuoteCart.Responses.$200>
  /**
   * listCustomerOrders - List Customer Orders
   */
  'listCustomerOrders'(
    parameters: Parameters<Paths.ListCustomerOrders.QueryParameters & Paths.ListCustomerOrders.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.ListCustomerOrders.Responses.$200>
  /**
   * placeOrder - Place Order
   */
  'placeOrder'(
    parameters: Parameters<Paths.PlaceOrder.HeaderParameters & Paths.PlaceOrder.PathParameters>,
    data?: Paths.PlaceOrder.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.PlaceOrder.Responses.$201>
  /**
   * getCustomerOrder - Get Customer Order
   */
  'getCustomerOrder'(
    parameters: Parameters<Paths.GetCustomerOrder.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.GetCustomerOrder.Responses.$200>
  /**
   * cancelCustomerOrder - Cancel Customer Order
   */
  'cancelCustomerOrder'(
    parameters: Parameters<Paths.CancelCustomerOrder.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.CancelCustomerOrder.Responses.$200>
  /**
   * getAgentOverview - Get Agent Overview
   */
  'getAgentOverview'(
    parameters: Parameters<Paths.GetAgentOverview.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.GetAgentOverview.Responses.$200>
  /**
   * setOwnDuty - Set Own Duty
   */
  'setOwnDuty'(
    parameters: Parameters<Paths.SetOwnDuty.PathParameters>,
    data?: Paths.SetOwnDuty.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.SetOwnDuty.Responses.$200>
  /**
   * reportLocationPermission - Report Location Permission
   */
  'reportLocationPermission'(
    parameters: Parameters<Paths.ReportLocationPermission.PathParameters>,
    data?: Paths.ReportLocationPermission.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.ReportLocationPermission.Responses.$200>
  /**
   * uploadLocations - Upload Locations
   * 
   * A batch with an invalid point is refused whole, and `params.fields` names the point, as in `points.3.at`.
   */
  'uploadLocations'(
    parameters: Parameters<Paths.UploadLocations.PathParameters>,
    data?: Paths.UploadLocations.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.UploadLocations.Responses.$200>
  /**
   * getStorefront - Get Storefront
   */
  'getStorefront'(
    parameters: Parameters<Paths.GetStorefront.QueryParameters & Paths.GetStorefront.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.GetStorefront.Responses.$200>
  /**
   * getStorefrontItem - Get Storefront Item
   */
  'getStorefrontItem'(
    parameters: Parameters<Paths.GetStorefrontItem.QueryParameters & Paths.GetStorefrontItem.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.GetStorefrontItem.Responses.$200>
  /**
   * listOrderedItems - List Ordered Items
   */
  'listOrderedItems'(
    parameters: Parameters<Paths.ListOrderedItems.QueryParameters & Paths.ListOrderedItems.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.ListOrderedItems.Responses.$200>
  /**
   * getAccount - Get Account
   */
  'getAccount'(
    parameters?: Parameters<UnknownParamsObject> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.GetAccount.Responses.$200>
  /**
   * updateAccount - Update Account
   */
  'updateAccount'(
    parameters?: Parameters<UnknownParamsObject> | null,
    data?: Paths.UpdateAccount.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.UpdateAccount.Responses.$200>
  /**
   * deleteAccount - Delete Account
   */
  'deleteAccount'(
    parameters?: Parameters<UnknownParamsObject> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.DeleteAccount.Responses.$204>
  /**
   * listDeletionBlockers - List Deletion Blockers
   */
  'listDeletionBlockers'(
    parameters?: Parameters<UnknownParamsObject> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.ListDeletionBlockers.Responses.$200>
  /**
   * listAgents - List Agents
   */
  'listAgents'(
    parameters: Parameters<Paths.ListAgents.QueryParameters & Paths.ListAgents.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.ListAgents.Responses.$200>
  /**
   * listAgentTrails - List Agent Trails
   */
  'listAgentTrails'(
    parameters: Parameters<Paths.ListAgentTrails.QueryParameters & Paths.ListAgentTrails.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.ListAgentTrails.Responses.$200>
  /**
   * setAgentDuty - Set Agent Duty
   */
  'setAgentDuty'(
    parameters: Parameters<Paths.SetAgentDuty.PathParameters>,
    data?: Paths.SetAgentDuty.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.SetAgentDuty.Responses.$200>
  /**
   * confirmCashHandover - Confirm Cash Handover
   */
  'confirmCashHandover'(
    parameters: Parameters<Paths.ConfirmCashHandover.PathParameters>,
    data?: Paths.ConfirmCashHandover.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.ConfirmCashHandover.Responses.$201>
  /**
   * listAlerts - List Alerts
   */
  'listAlerts'(
    parameters: Parameters<Paths.ListAlerts.QueryParameters & Paths.ListAlerts.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.ListAlerts.Responses.$200>
  /**
   * getAlertUnreadCount - Get Alert Unread Count
   */
  'getAlertUnreadCount'(
    parameters: Parameters<Paths.GetAlertUnreadCount.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.GetAlertUnreadCount.Responses.$200>
  /**
   * markAlertsRead - Mark Alerts Read
   */
  'markAlertsRead'(
    parameters: Parameters<Paths.MarkAlertsRead.PathParameters>,
    data?: Paths.MarkAlertsRead.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.MarkAlertsRead.Responses.$204>
  /**
   * startAppleSignIn - Start Apple Sign In
   */
  'startAppleSignIn'(
    parameters?: Parameters<Paths.StartAppleSignIn.QueryParameters> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<any>
  /**
   * receiveAppleCallback - Receive Apple Callback
   */
  'receiveAppleCallback'(
    parameters?: Parameters<UnknownParamsObject> | null,
    data?: Paths.ReceiveAppleCallback.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<any>
  /**
   * exchangeAppleCode - Exchange Apple Code
   */
  'exchangeAppleCode'(
    parameters?: Parameters<UnknownParamsObject> | null,
    data?: Paths.ExchangeAppleCode.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.ExchangeAppleCode.Responses.$200>
  /**
   * getSignInMethods - Get Sign In Methods
   */
  'getSignInMethods'(
    parameters?: Parameters<UnknownParamsObject> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.GetSignInMethods.Responses.$200>
  /**
   * sendSignInCode - Send Sign In Code
   */
  'sendSignInCode'(
    parameters?: Parameters<UnknownParamsObject> | null,
    data?: Paths.SendSignInCode.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.SendSignInCode.Responses.$204>
  /**
   * verifySignInCode - Verify Sign In Code
   */
  'verifySignInCode'(
    parameters?: Parameters<UnknownParamsObject> | null,
    data?: Paths.VerifySignInCode.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.VerifySignInCode.Responses.$200>
  /**
   * endSession - End Session
   */
  'endSession'(
    parameters?: Parameters<UnknownParamsObject> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.EndSession.Responses.$204>
  /**
   * listBanners - List Banners
   */
  'listBanners'(
    parameters: Parameters<Paths.ListBanners.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.ListBanners.Responses.$200>
  /**
   * createBanner - Create Banner
   */
  'createBanner'(
    parameters: Parameters<Paths.CreateBanner.PathParameters>,
    data?: Paths.CreateBanner.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.CreateBanner.Responses.$201>
  /**
   * updateBanner - Update Banner
   */
  'updateBanner'(
    parameters: Parameters<Paths.UpdateBanner.PathParameters>,
    data?: Paths.UpdateBanner.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.UpdateBanner.Responses.$200>
  /**
   * deleteBanner - Delete Banner
   */
  'deleteBanner'(
    parameters: Parameters<Paths.DeleteBanner.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.DeleteBanner.Responses.$204>
  /**
   * listStorefrontBanners - List Storefront Banners
   */
  'listStorefrontBanners'(
    parameters: Parameters<Paths.ListStorefrontBanners.QueryParameters & Paths.ListStorefrontBanners.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.ListStorefrontBanners.Responses.$200>
  /**
   * listCampaigns - List Campaigns
   */
  'listCampaigns'(
    parameters: Parameters<Paths.ListCampaigns.QueryParameters & Paths.ListCampaigns.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.ListCampaigns.Responses.$200>
  /**
   * createCampaign - Create Campaign
   */
  'createCampaign'(
    parameters: Parameters<Paths.CreateCampaign.PathParameters>,
    data?: Paths.CreateCampaign.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.CreateCampaign.Responses.$201>
  /**
   * getCampaign - Get Campaign
   */
  'getCampaign'(
    parameters: Parameters<Paths.GetCampaign.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.GetCampaign.Responses.$200>
  /**
   * updateCampaign - Update Campaign
   */
  'updateCampaign'(
    parameters: Parameters<Paths.UpdateCampaign.PathParameters>,
    data?: Paths.UpdateCampaign.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.UpdateCampaign.Responses.$200>
  /**
   * deleteCampaign - Delete Campaign
   */
  'deleteCampaign'(
    parameters: Parameters<Paths.DeleteCampaign.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.DeleteCampaign.Responses.$204>
  /**
   * sendCampaign - Send Campaign
   */
  'sendCampaign'(
    parameters: Parameters<Paths.SendCampaign.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.SendCampaign.Responses.$200>
  /**
   * stopCampaign - Stop Campaign
   */
  'stopCampaign'(
    parameters: Parameters<Paths.StopCampaign.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.StopCampaign.Responses.$200>
  /**
   * sendTestEmail - Send Test Email
   */
  'sendTestEmail'(
    parameters: Parameters<Paths.SendTestEmail.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.SendTestEmail.Responses.$204>
  /**
   * getCatalogSummary - Get Catalog Summary
   */
  'getCatalogSummary'(
    parameters: Parameters<Paths.GetCatalogSummary.QueryParameters & Paths.GetCatalogSummary.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.GetCatalogSummary.Responses.$200>
  /**
   * listLanguageCoverage - List Language Coverage
   */
  'listLanguageCoverage'(
    parameters: Parameters<Paths.ListLanguageCoverage.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.ListLanguageCoverage.Responses.$200>
  /**
   * listCategories - List Categories
   */
  'listCategories'(
    parameters: Parameters<Paths.ListCategories.QueryParameters & Paths.ListCategories.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.ListCategories.Responses.$200>
  /**
   * createCategory - Create Category
   */
  'createCategory'(
    parameters: Parameters<Paths.CreateCategory.PathParameters>,
    data?: Paths.CreateCategory.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.CreateCategory.Responses.$201>
  /**
   * reorderCategories - Reorder Categories
   */
  'reorderCategories'(
    parameters: Parameters<Paths.ReorderCategories.PathParameters>,
    data?: Paths.ReorderCategories.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.ReorderCategories.Responses.$204>
  /**
   * renameCategory - Rename Category
   */
  'renameCategory'(
    parameters: Parameters<Paths.RenameCategory.PathParameters>,
    data?: Paths.RenameCategory.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.RenameCategory.Responses.$200>
  /**
   * deleteCategory - Delete Category
   */
  'deleteCategory'(
    parameters: Parameters<Paths.DeleteCategory.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.DeleteCategory.Responses.$204>
  /**
   * listChatThreads - List Chat Threads
   */
  'listChatThreads'(
    parameters: Parameters<Paths.ListChatThreads.QueryParameters & Paths.ListChatThreads.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.ListChatThreads.Responses.$200>
  /**
   * getChatUnreadCount - Get Chat Unread Count
   */
  'getChatUnreadCount'(
    parameters: Parameters<Paths.GetChatUnreadCount.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.GetChatUnreadCount.Responses.$200>
  /**
   * listChatMessages - List Chat Messages
   */
  'listChatMessages'(
    parameters: Parameters<Paths.ListChatMessages.QueryParameters & Paths.ListChatMessages.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.ListChatMessages.Responses.$200>
  /**
   * sendChatMessage - Send Chat Message
   */
  'sendChatMessage'(
    parameters: Parameters<Paths.SendChatMessage.PathParameters>,
    data?: Paths.SendChatMessage.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.SendChatMessage.Responses.$201>
  /**
   * markChatRead - Mark Chat Read
   */
  'markChatRead'(
    parameters: Parameters<Paths.MarkChatRead.PathParameters>,
    data?: Paths.MarkChatRead.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.MarkChatRead.Responses.$204>
  /**
   * listCustomerChatMessages - List Customer Chat Messages
   */
  'listCustomerChatMessages'(
    parameters: Parameters<Paths.ListCustomerChatMessages.QueryParameters & Paths.ListCustomerChatMessages.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.ListCustomerChatMessages.Responses.$200>
  /**
   * sendCustomerChatMessage - Send Customer Chat Message
   */
  'sendCustomerChatMessage'(
    parameters: Parameters<Paths.SendCustomerChatMessage.PathParameters>,
    data?: Paths.SendCustomerChatMessage.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.SendCustomerChatMessage.Responses.$201>
  /**
   * markCustomerChatRead - Mark Customer Chat Read
   */
  'markCustomerChatRead'(
    parameters: Parameters<Paths.MarkCustomerChatRead.PathParameters>,
    data?: Paths.MarkCustomerChatRead.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.MarkCustomerChatRead.Responses.$204>
  /**
   * listUnreadCustomerChats - List Unread Customer Chats
   */
  'listUnreadCustomerChats'(
    parameters: Parameters<Paths.ListUnreadCustomerChats.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.ListUnreadCustomerChats.Responses.$200>
  /**
   * listCustomers - List Customers
   */
  'listCustomers'(
    parameters: Parameters<Paths.ListCustomers.QueryParameters & Paths.ListCustomers.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.ListCustomers.Responses.$200>
  /**
   * getCustomerSummary - Get Customer Summary
   */
  'getCustomerSummary'(
    parameters: Parameters<Paths.GetCustomerSummary.QueryParameters & Paths.GetCustomerSummary.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.GetCustomerSummary.Responses.$200>
  /**
   * getCustomer - Get Customer
   */
  'getCustomer'(
    parameters: Parameters<Paths.GetCustomer.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.GetCustomer.Responses.$200>
  /**
   * updateCustomerNote - Update Customer Note
   */
  'updateCustomerNote'(
    parameters: Parameters<Paths.UpdateCustomerNote.PathParameters>,
    data?: Paths.UpdateCustomerNote.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.UpdateCustomerNote.Responses.$200>
  /**
   * getProfile - Get Profile
   */
  'getProfile'(
    parameters: Parameters<Paths.GetProfile.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.GetProfile.Responses.$200>
  /**
   * updateProfile - Update Profile
   */
  'updateProfile'(
    parameters: Parameters<Paths.UpdateProfile.PathParameters>,
    data?: Paths.UpdateProfile.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.UpdateProfile.Responses.$200>
  /**
   * listAddresses - List Addresses
   */
  'listAddresses'(
    parameters: Parameters<Paths.ListAddresses.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.ListAddresses.Responses.$200>
  /**
   * createAddress - Create Address
   */
  'createAddress'(
    parameters: Parameters<Paths.CreateAddress.PathParameters>,
    data?: Paths.CreateAddress.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.CreateAddress.Responses.$201>
  /**
   * updateAddress - Update Address
   */
  'updateAddress'(
    parameters: Parameters<Paths.UpdateAddress.PathParameters>,
    data?: Paths.UpdateAddress.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.UpdateAddress.Responses.$200>
  /**
   * deleteAddress - Delete Address
   */
  'deleteAddress'(
    parameters: Parameters<Paths.DeleteAddress.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.DeleteAddress.Responses.$204>
  /**
   * assignOrder - Assign Order
   */
  'assignOrder'(
    parameters: Parameters<Paths.AssignOrder.PathParameters>,
    data?: Paths.AssignOrder.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.AssignOrder.Responses.$200>
  /**
   * dispatchOrder - Dispatch Order
   * 
   * Assign the nearest eligible agent. With none, the task stays unassigned and staff get an alert.
   */
  'dispatchOrder'(
    parameters: Parameters<Paths.DispatchOrder.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.DispatchOrder.Responses.$200>
  /**
   * listGiftCards - List Gift Cards
   */
  'listGiftCards'(
    parameters: Parameters<Paths.ListGiftCards.QueryParameters & Paths.ListGiftCards.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.ListGiftCards.Responses.$200>
  /**
   * createGiftCard - Create Gift Card
   */
  'createGiftCard'(
    parameters: Parameters<Paths.CreateGiftCard.HeaderParameters & Paths.CreateGiftCard.PathParameters>,
    data?: Paths.CreateGiftCard.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.CreateGiftCard.Responses.$201>
  /**
   * getGiftCard - Get Gift Card
   */
  'getGiftCard'(
    parameters: Parameters<Paths.GetGiftCard.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.GetGiftCard.Responses.$200>
  /**
   * updateGiftCard - Update Gift Card
   */
  'updateGiftCard'(
    parameters: Parameters<Paths.UpdateGiftCard.PathParameters>,
    data?: Paths.UpdateGiftCard.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.UpdateGiftCard.Responses.$200>
  /**
   * endGiftCard - End Gift Card
   */
  'endGiftCard'(
    parameters: Parameters<Paths.EndGiftCard.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.EndGiftCard.Responses.$200>
  /**
   * listGiftCardRedemptions - List Gift Card Redemptions
   */
  'listGiftCardRedemptions'(
    parameters: Parameters<Paths.ListGiftCardRedemptions.QueryParameters & Paths.ListGiftCardRedemptions.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.ListGiftCardRedemptions.Responses.$200>
  /**
   * listInboxMessages - List Inbox Messages
   */
  'listInboxMessages'(
    parameters: Parameters<Paths.ListInboxMessages.QueryParameters & Paths.ListInboxMessages.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.ListInboxMessages.Responses.$200>
  /**
   * getInboxSummary - Get Inbox Summary
   */
  'getInboxSummary'(
    parameters: Parameters<Paths.GetInboxSummary.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.GetInboxSummary.Responses.$200>
  /**
   * markInboxRead - Mark Inbox Read
   */
  'markInboxRead'(
    parameters: Parameters<Paths.MarkInboxRead.PathParameters>,
    data?: Paths.MarkInboxRead.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.MarkInboxRead.Responses.$204>
  /**
   * getInvite - Get Invite
   */
  'getInvite'(
    parameters: Parameters<Paths.GetInvite.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.GetInvite.Responses.$200>
  /**
   * acceptInvite - Accept Invite
   */
  'acceptInvite'(
    parameters: Parameters<Paths.AcceptInvite.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.AcceptInvite.Responses.$200>
  /**
   * listWaitingInvites - List Waiting Invites
   */
  'listWaitingInvites'(
    parameters?: Parameters<UnknownParamsObject> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.ListWaitingInvites.Responses.$200>
  /**
   * acceptWaitingInvite - Accept Waiting Invite
   */
  'acceptWaitingInvite'(
    parameters: Parameters<Paths.AcceptWaitingInvite.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.AcceptWaitingInvite.Responses.$200>
  /**
   * listItems - List Items
   */
  'listItems'(
    parameters: Parameters<Paths.ListItems.QueryParameters & Paths.ListItems.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.ListItems.Responses.$200>
  /**
   * createItem - Create Item
   */
  'createItem'(
    parameters: Parameters<Paths.CreateItem.HeaderParameters & Paths.CreateItem.PathParameters>,
    data?: Paths.CreateItem.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.CreateItem.Responses.$201>
  /**
   * importItems - Import Items
   */
  'importItems'(
    parameters: Parameters<Paths.ImportItems.QueryParameters & Paths.ImportItems.PathParameters>,
    data?: Paths.ImportItems.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.ImportItems.Responses.$200>
  /**
   * exportItems - Export Items
   */
  'exportItems'(
    parameters: Parameters<Paths.ExportItems.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.ExportItems.Responses.$200>
  /**
   * getItem - Get Item
   */
  'getItem'(
    parameters: Parameters<Paths.GetItem.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.GetItem.Responses.$200>
  /**
   * updateItem - Update Item
   */
  'updateItem'(
    parameters: Parameters<Paths.UpdateItem.PathParameters>,
    data?: Paths.UpdateItem.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.UpdateItem.Responses.$200>
  /**
   * deleteItem - Delete Item
   */
  'deleteItem'(
    parameters: Parameters<Paths.DeleteItem.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.DeleteItem.Responses.$204>
  /**
   * getMarketingSummary - Get Marketing Summary
   */
  'getMarketingSummary'(
    parameters: Parameters<Paths.GetMarketingSummary.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.GetMarketingSummary.Responses.$200>
  /**
   * listMembers - List Members
   */
  'listMembers'(
    parameters: Parameters<Paths.ListMembers.QueryParameters & Paths.ListMembers.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.ListMembers.Responses.$200>
  /**
   * inviteMember - Invite Member
   */
  'inviteMember'(
    parameters: Parameters<Paths.InviteMember.PathParameters>,
    data?: Paths.InviteMember.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.InviteMember.Responses.$201>
  /**
   * getMember - Get Member
   */
  'getMember'(
    parameters: Parameters<Paths.GetMember.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.GetMember.Responses.$200>
  /**
   * updateMember - Update Member
   */
  'updateMember'(
    parameters: Parameters<Paths.UpdateMember.PathParameters>,
    data?: Paths.UpdateMember.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.UpdateMember.Responses.$200>
  /**
   * removeMember - Remove Member
   */
  'removeMember'(
    parameters: Parameters<Paths.RemoveMember.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.RemoveMember.Responses.$204>
  /**
   * resendInvite - Resend Invite
   */
  'resendInvite'(
    parameters: Parameters<Paths.ResendInvite.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.ResendInvite.Responses.$200>
  /**
   * getOrderTracking - Get Order Tracking
   */
  'getOrderTracking'(
    parameters: Parameters<Paths.GetOrderTracking.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.GetOrderTracking.Responses.$200>
  /**
   * listOutlets - List Outlets
   */
  'listOutlets'(
    parameters: Parameters<Paths.ListOutlets.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.ListOutlets.Responses.$200>
  /**
   * createOutlet - Create Outlet
   */
  'createOutlet'(
    parameters: Parameters<Paths.CreateOutlet.PathParameters>,
    data?: Paths.CreateOutlet.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.CreateOutlet.Responses.$201>
  /**
   * updateOutlet - Update Outlet
   */
  'updateOutlet'(
    parameters: Parameters<Paths.UpdateOutlet.PathParameters>,
    data?: Paths.UpdateOutlet.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.UpdateOutlet.Responses.$200>
  /**
   * setOutletPaused - Set Outlet Paused
   */
  'setOutletPaused'(
    parameters: Parameters<Paths.SetOutletPaused.PathParameters>,
    data?: Paths.SetOutletPaused.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.SetOutletPaused.Responses.$200>
  /**
   * getPaymentSettings - Get Payment Settings
   */
  'getPaymentSettings'(
    parameters: Parameters<Paths.GetPaymentSettings.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.GetPaymentSettings.Responses.$200>
  /**
   * connectGateway - Connect Gateway
   */
  'connectGateway'(
    parameters: Parameters<Paths.ConnectGateway.PathParameters>,
    data?: Paths.ConnectGateway.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.ConnectGateway.Responses.$200>
  /**
   * disconnectGateway - Disconnect Gateway
   */
  'disconnectGateway'(
    parameters: Parameters<Paths.DisconnectGateway.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.DisconnectGateway.Responses.$200>
  /**
   * payOrder - Pay Order
   */
  'payOrder'(
    parameters: Parameters<Paths.PayOrder.QueryParameters & Paths.PayOrder.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.PayOrder.Responses.$200>
  /**
   * refreshOrderPayment - Refresh Order Payment
   */
  'refreshOrderPayment'(
    parameters: Parameters<Paths.RefreshOrderPayment.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.RefreshOrderPayment.Responses.$200>
  /**
   * switchToCash - Switch To Cash
   */
  'switchToCash'(
    parameters: Parameters<Paths.SwitchToCash.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.SwitchToCash.Responses.$200>
  /**
   * searchPlaces - Search Places
   */
  'searchPlaces'(
    parameters?: Parameters<Paths.SearchPlaces.QueryParameters> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.SearchPlaces.Responses.$200>
  /**
   * findNearestPlace - Find Nearest Place
   */
  'findNearestPlace'(
    parameters?: Parameters<Paths.FindNearestPlace.QueryParameters> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.FindNearestPlace.Responses.$200>
  /**
   * listPromos - List Promos
   */
  'listPromos'(
    parameters: Parameters<Paths.ListPromos.QueryParameters & Paths.ListPromos.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.ListPromos.Responses.$200>
  /**
   * createPromo - Create Promo
   */
  'createPromo'(
    parameters: Parameters<Paths.CreatePromo.PathParameters>,
    data?: Paths.CreatePromo.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.CreatePromo.Responses.$201>
  /**
   * getPromo - Get Promo
   */
  'getPromo'(
    parameters: Parameters<Paths.GetPromo.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.GetPromo.Responses.$200>
  /**
   * updatePromo - Update Promo
   */
  'updatePromo'(
    parameters: Parameters<Paths.UpdatePromo.PathParameters>,
    data?: Paths.UpdatePromo.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.UpdatePromo.Responses.$200>
  /**
   * endPromo - End Promo
   */
  'endPromo'(
    parameters: Parameters<Paths.EndPromo.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.EndPromo.Responses.$200>
  /**
   * restartPromo - Restart Promo
   */
  'restartPromo'(
    parameters: Parameters<Paths.RestartPromo.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.RestartPromo.Responses.$200>
  /**
   * listPromoRedemptions - List Promo Redemptions
   */
  'listPromoRedemptions'(
    parameters: Parameters<Paths.ListPromoRedemptions.QueryParameters & Paths.ListPromoRedemptions.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.ListPromoRedemptions.Responses.$200>
  /**
   * getOrderRating - Get Order Rating
   */
  'getOrderRating'(
    parameters: Parameters<Paths.GetOrderRating.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.GetOrderRating.Responses.$200>
  /**
   * rateOrder - Rate Order
   */
  'rateOrder'(
    parameters: Parameters<Paths.RateOrder.PathParameters>,
    data?: Paths.RateOrder.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.RateOrder.Responses.$201>
  /**
   * listRatings - List Ratings
   */
  'listRatings'(
    parameters: Parameters<Paths.ListRatings.QueryParameters & Paths.ListRatings.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.ListRatings.Responses.$200>
  /**
   * getRatingSummary - Get Rating Summary
   */
  'getRatingSummary'(
    parameters: Parameters<Paths.GetRatingSummary.QueryParameters & Paths.GetRatingSummary.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.GetRatingSummary.Responses.$200>
  /**
   * refundOrder - Refund Order
   */
  'refundOrder'(
    parameters: Parameters<Paths.RefundOrder.PathParameters>,
    data?: Paths.RefundOrder.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.RefundOrder.Responses.$200>
  /**
   * listOrderRefunds - List Order Refunds
   */
  'listOrderRefunds'(
    parameters: Parameters<Paths.ListOrderRefunds.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.ListOrderRefunds.Responses.$200>
  /**
   * listFailedRefunds - List Failed Refunds
   */
  'listFailedRefunds'(
    parameters: Parameters<Paths.ListFailedRefunds.QueryParameters & Paths.ListFailedRefunds.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.ListFailedRefunds.Responses.$200>
  /**
   * retryRefund - Retry Refund
   */
  'retryRefund'(
    parameters: Parameters<Paths.RetryRefund.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.RetryRefund.Responses.$200>
  /**
   * settleRefundInCash - Settle Refund In Cash
   */
  'settleRefundInCash'(
    parameters: Parameters<Paths.SettleRefundInCash.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.SettleRefundInCash.Responses.$200>
  /**
   * getReceipt - Get Receipt
   */
  'getReceipt'(
    parameters: Parameters<Paths.GetReceipt.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.GetReceipt.Responses.$200>
  /**
   * getSalesReport - Get Sales Report
   */
  'getSalesReport'(
    parameters: Parameters<Paths.GetSalesReport.QueryParameters & Paths.GetSalesReport.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.GetSalesReport.Responses.$200>
  /**
   * exportSales - Export Sales
   */
  'exportSales'(
    parameters: Parameters<Paths.ExportSales.QueryParameters & Paths.ExportSales.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.ExportSales.Responses.$200>
  /**
   * exportVendorStatement - Export Vendor Statement
   */
  'exportVendorStatement'(
    parameters: Parameters<Paths.ExportVendorStatement.QueryParameters & Paths.ExportVendorStatement.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.ExportVendorStatement.Responses.$200>
  /**
   * listScheduleEntries - List Schedule Entries
   */
  'listScheduleEntries'(
    parameters: Parameters<Paths.ListScheduleEntries.QueryParameters & Paths.ListScheduleEntries.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.ListScheduleEntries.Responses.$200>
  /**
   * listSegments - List Segments
   */
  'listSegments'(
    parameters: Parameters<Paths.ListSegments.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.ListSegments.Responses.$200>
  /**
   * createSegment - Create Segment
   */
  'createSegment'(
    parameters: Parameters<Paths.CreateSegment.PathParameters>,
    data?: Paths.CreateSegment.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.CreateSegment.Responses.$201>
  /**
   * updateSegment - Update Segment
   */
  'updateSegment'(
    parameters: Parameters<Paths.UpdateSegment.PathParameters>,
    data?: Paths.UpdateSegment.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.UpdateSegment.Responses.$200>
  /**
   * deleteSegment - Delete Segment
   */
  'deleteSegment'(
    parameters: Parameters<Paths.DeleteSegment.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.DeleteSegment.Responses.$204>
  /**
   * listStock - List Stock
   */
  'listStock'(
    parameters: Parameters<Paths.ListStock.QueryParameters & Paths.ListStock.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.ListStock.Responses.$200>
  /**
   * updateStock - Update Stock
   */
  'updateStock'(
    parameters: Parameters<Paths.UpdateStock.PathParameters>,
    data?: Paths.UpdateStock.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.UpdateStock.Responses.$200>
  /**
   * listCurrencies - List Currencies
   */
  'listCurrencies'(
    parameters?: Parameters<UnknownParamsObject> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.ListCurrencies.Responses.$200>
  /**
   * searchStores - Search Stores
   */
  'searchStores'(
    parameters?: Parameters<Paths.SearchStores.QueryParameters> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.SearchStores.Responses.$200>
  /**
   * createStore - Create Store
   */
  'createStore'(
    parameters?: Parameters<Paths.CreateStore.HeaderParameters> | null,
    data?: Paths.CreateStore.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.CreateStore.Responses.$201>
  /**
   * getStore - Get Store
   */
  'getStore'(
    parameters: Parameters<Paths.GetStore.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.GetStore.Responses.$200>
  /**
   * updateStore - Update Store
   */
  'updateStore'(
    parameters: Parameters<Paths.UpdateStore.PathParameters>,
    data?: Paths.UpdateStore.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.UpdateStore.Responses.$200>
  /**
   * getDashboard - Get Dashboard
   */
  'getDashboard'(
    parameters: Parameters<Paths.GetDashboard.QueryParameters & Paths.GetDashboard.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.GetDashboard.Responses.$200>
  /**
   * listSubscriptionPlans - List Subscription Plans
   */
  'listSubscriptionPlans'(
    parameters: Parameters<Paths.ListSubscriptionPlans.QueryParameters & Paths.ListSubscriptionPlans.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.ListSubscriptionPlans.Responses.$200>
  /**
   * createSubscriptionPlan - Create Subscription Plan
   */
  'createSubscriptionPlan'(
    parameters: Parameters<Paths.CreateSubscriptionPlan.PathParameters>,
    data?: Paths.CreateSubscriptionPlan.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.CreateSubscriptionPlan.Responses.$201>
  /**
   * getSubscriptionPlan - Get Subscription Plan
   */
  'getSubscriptionPlan'(
    parameters: Parameters<Paths.GetSubscriptionPlan.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.GetSubscriptionPlan.Responses.$200>
  /**
   * updateSubscriptionPlan - Update Subscription Plan
   */
  'updateSubscriptionPlan'(
    parameters: Parameters<Paths.UpdateSubscriptionPlan.PathParameters>,
    data?: Paths.UpdateSubscriptionPlan.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.UpdateSubscriptionPlan.Responses.$200>
  /**
   * endSubscriptionPlan - End Subscription Plan
   */
  'endSubscriptionPlan'(
    parameters: Parameters<Paths.EndSubscriptionPlan.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.EndSubscriptionPlan.Responses.$204>
  /**
   * listSubscribers - List Subscribers
   */
  'listSubscribers'(
    parameters: Parameters<Paths.ListSubscribers.QueryParameters & Paths.ListSubscribers.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.ListSubscribers.Responses.$200>
  /**
   * endSubscription - End Subscription
   */
  'endSubscription'(
    parameters: Parameters<Paths.EndSubscription.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.EndSubscription.Responses.$204>
  /**
   * listSubscriptionOffers - List Subscription Offers
   */
  'listSubscriptionOffers'(
    parameters: Parameters<Paths.ListSubscriptionOffers.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.ListSubscriptionOffers.Responses.$200>
  /**
   * quoteSubscription - Quote Subscription
   */
  'quoteSubscription'(
    parameters: Parameters<Paths.QuoteSubscription.PathParameters>,
    data?: Paths.QuoteSubscription.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.QuoteSubscription.Responses.$200>
  /**
   * listSubscriptions - List Subscriptions
   */
  'listSubscriptions'(
    parameters: Parameters<Paths.ListSubscriptions.QueryParameters & Paths.ListSubscriptions.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.ListSubscriptions.Responses.$200>
  /**
   * createSubscription - Create Subscription
   */
  'createSubscription'(
    parameters: Parameters<Paths.CreateSubscription.HeaderParameters & Paths.CreateSubscription.PathParameters>,
    data?: Paths.CreateSubscription.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.CreateSubscription.Responses.$201>
  /**
   * getSubscription - Get Subscription
   */
  'getSubscription'(
    parameters: Parameters<Paths.GetSubscription.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.GetSubscription.Responses.$200>
  /**
   * updateSubscription - Update Subscription
   */
  'updateSubscription'(
    parameters: Parameters<Paths.UpdateSubscription.PathParameters>,
    data?: Paths.UpdateSubscription.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.UpdateSubscription.Responses.$200>
  /**
   * skipSubscriptionCycle - Skip Subscription Cycle
   */
  'skipSubscriptionCycle'(
    parameters: Parameters<Paths.SkipSubscriptionCycle.PathParameters>,
    data?: Paths.SkipSubscriptionCycle.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.SkipSubscriptionCycle.Responses.$200>
  /**
   * pauseSubscription - Pause Subscription
   */
  'pauseSubscription'(
    parameters: Parameters<Paths.PauseSubscription.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.PauseSubscription.Responses.$200>
  /**
   * resumeSubscription - Resume Subscription
   */
  'resumeSubscription'(
    parameters: Parameters<Paths.ResumeSubscription.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.ResumeSubscription.Responses.$200>
  /**
   * cancelSubscription - Cancel Subscription
   */
  'cancelSubscription'(
    parameters: Parameters<Paths.CancelSubscription.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.CancelSubscription.Responses.$200>
  /**
   * placeSubscriptionOrder - Place Subscription Order
   */
  'placeSubscriptionOrder'(
    parameters: Parameters<Paths.PlaceSubscriptionOrder.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.PlaceSubscriptionOrder.Responses.$200>
  /**
   * listTasks - List Tasks
   */
  'listTasks'(
    parameters: Parameters<Paths.ListTasks.QueryParameters & Paths.ListTasks.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.ListTasks.Responses.$200>
  /**
   * pickUpTask - Pick Up Task
   */
  'pickUpTask'(
    parameters: Parameters<Paths.PickUpTask.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.PickUpTask.Responses.$200>
  /**
   * deliverTask - Deliver Task
   * 
   * Complete the task. `file` is the proof photo, which an agent must send.
   */
  'deliverTask'(
    parameters: Parameters<Paths.DeliverTask.PathParameters>,
    data?: Paths.DeliverTask.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.DeliverTask.Responses.$200>
  /**
   * failTask - Fail Task
   */
  'failTask'(
    parameters: Parameters<Paths.FailTask.PathParameters>,
    data?: Paths.FailTask.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.FailTask.Responses.$200>
  /**
   * retryTask - Retry Task
   */
  'retryTask'(
    parameters: Parameters<Paths.RetryTask.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.RetryTask.Responses.$200>
  /**
   * getProofPhoto - Get Proof Photo
   * 
   * Serve a task's `proofPhotoUrl`, to staff and to the order's customer alike.
   */
  'getProofPhoto'(
    parameters: Parameters<Paths.GetProofPhoto.PathParameters>,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.GetProofPhoto.Responses.$200>
  /**
   * listTimeZones - List Time Zones
   */
  'listTimeZones'(
    parameters?: Parameters<UnknownParamsObject> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.ListTimeZones.Responses.$200>
  /**
   * uploadImage - Upload Image
   */
  'uploadImage'(
    parameters?: Parameters<UnknownParamsObject> | null,
    data?: Paths.UploadImage.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.UploadImage.Responses.$201>
}

export interface PathsDictionary {
  ['/api/v1/storefronts/{slug}/items']: {
    /**
     * listStorefrontItems - List Storefront Items
     */
    'get'(
      parameters: Parameters<Paths.ListStorefrontItems.QueryParameters & Paths.ListStorefrontItems.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.ListStorefrontItems.Responses.$200>
  }
  ['/api/v1/storefronts/{slug}/categories']: {
    /**
     * listStorefrontCategories - List Storefront Categories
     */
    'get'(
      parameters: Parameters<Paths.ListStorefrontCategories.QueryParameters & Paths.ListStorefrontCategories.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.ListStorefrontCategories.Responses.$200>
  }
  ['/api/v1/storefronts/{slug}/vendors']: {
    /**
     * listVendorPreviews - List Vendor Previews
     */
    'get'(
      parameters: Parameters<Paths.ListVendorPreviews.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.ListVendorPreviews.Responses.$200>
  }
  ['/api/v1/stores/{storeId}/orders']: {
    /**
     * listOrders - List Orders
     */
    'get'(
      parameters: Parameters<Paths.ListOrders.QueryParameters & Paths.ListOrders.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.ListOrders.Responses.$200>
  }
  ['/api/v1/stores/{storeId}/orders/{id}']: {
    /**
     * getOrder - Get Order
     */
    'get'(
      parameters: Parameters<Paths.GetOrder.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.GetOrder.Responses.$200>
  }
  ['/api/v1/stores/{storeId}/orders/{id}/accept']: {
    /**
     * acceptOrder - Accept Order
     */
    'post'(
      parameters: Parameters<Paths.AcceptOrder.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.AcceptOrder.Responses.$200>
  }
  ['/api/v1/stores/{storeId}/orders/{id}/ready']: {
    /**
     * markOrderReady - Mark Order Ready
     */
    'post'(
      parameters: Parameters<Paths.MarkOrderReady.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.MarkOrderReady.Responses.$200>
  }
  ['/api/v1/stores/{storeId}/orders/{id}/reject']: {
    /**
     * rejectOrder - Reject Order
     */
    'post'(
      parameters: Parameters<Paths.RejectOrder.PathParameters>,
      data?: Paths.RejectOrder.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.RejectOrder.Responses.$200>
  }
  ['/api/v1/stores/{storeId}/orders/{id}/cancel']: {
    /**
     * cancelOrder - Cancel Order
     */
    'post'(
      parameters: Parameters<Paths.CancelOrder.PathParameters>,
      data?: Paths.CancelOrder.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.CancelOrder.Responses.$200>
  }
  ['/api/v1/stores/{storeId}/orders/{id}/edit-line']: {
    /**
     * editOrderLine - Edit Order Line
     */
    'post'(
      parameters: Parameters<Paths.EditOrderLine.PathParameters>,
      data?: Paths.EditOrderLine.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.EditOrderLine.Responses.$200>
  }
  ['/api/v1/storefronts/{slug}/slots']: {
    /**
     * listSlots - List Slots
     */
    'get'(
      parameters: Parameters<Paths.ListSlots.QueryParameters & Paths.ListSlots.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.ListSlots.Responses.$200>
  }
  ['/api/v1/storefronts/{slug}/quote']: {
    /**
     * quoteCart - Quote Cart
     */
    'post'(
      parameters: Parameters<Paths.QuoteCart.PathParameters>,
      data?: Paths.QuoteCart.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.QuoteCart.Responses.$200>
  }
  ['/api/v1/storefronts/{slug}/orders']: {
    /**
     * placeOrder - Place Order
     */
    'post'(
      parameters: Parameters<Paths.PlaceOrder.HeaderParameters & Paths.PlaceOrder.PathParameters>,
      data?: Paths.PlaceOrder.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.PlaceOrder.Responses.$201>
    /**
     * listCustomerOrders - List Customer Orders
     */
    'get'(
      parameters: Parameters<Paths.ListCustomerOrders.QueryParameters & Paths.ListCustomerOrders.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.ListCustomerOrders.Responses.$200>
  }
  ['/api/v1/storefronts/{slug}/orders/{id}']: {
    /**
     * getCustomerOrder - Get Customer Order
     */
    'get'(
      parameters: Parameters<Paths.GetCustomerOrder.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.GetCustomerOrder.Responses.$200>
  }
  ['/api/v1/storefronts/{slug}/orders/{id}/cancel']: {
    /**
     * cancelCustomerOrder - Cancel Customer Order
     */
    'post'(
      parameters: Parameters<Paths.CancelCustomerOrder.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.CancelCustomerOrder.Responses.$200>
  }
  ['/api/v1/stores/{storeId}/agent']: {
    /**
     * getAgentOverview - Get Agent Overview
     */
    'get'(
      parameters: Parameters<Paths.GetAgentOverview.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.GetAgentOverview.Responses.$200>
  }
  ['/api/v1/stores/{storeId}/agent/duty']: {
    /**
     * setOwnDuty - Set Own Duty
     */
    'put'(
      parameters: Parameters<Paths.SetOwnDuty.PathParameters>,
      data?: Paths.SetOwnDuty.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.SetOwnDuty.Responses.$200>
  }
  ['/api/v1/stores/{storeId}/agent/location-permission']: {
    /**
     * reportLocationPermission - Report Location Permission
     */
    'put'(
      parameters: Parameters<Paths.ReportLocationPermission.PathParameters>,
      data?: Paths.ReportLocationPermission.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.ReportLocationPermission.Responses.$200>
  }
  ['/api/v1/stores/{storeId}/agent/locations']: {
    /**
     * uploadLocations - Upload Locations
     * 
     * A batch with an invalid point is refused whole, and `params.fields` names the point, as in `points.3.at`.
     */
    'post'(
      parameters: Parameters<Paths.UploadLocations.PathParameters>,
      data?: Paths.UploadLocations.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.UploadLocations.Responses.$200>
  }
  ['/api/v1/storefronts/{slug}']: {
    /**
     * getStorefront - Get Storefront
     */
    'get'(
      parameters: Parameters<Paths.GetStorefront.QueryParameters & Paths.GetStorefront.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.GetStorefront.Responses.$200>
  }
  ['/api/v1/storefronts/{slug}/items/{id}']: {
    /**
     * getStorefrontItem - Get Storefront Item
     */
    'get'(
      parameters: Parameters<Paths.GetStorefrontItem.QueryParameters & Paths.GetStorefrontItem.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.GetStorefrontItem.Responses.$200>
  }
  ['/api/v1/storefronts/{slug}/ordered-items']: {
    /**
     * listOrderedItems - List Ordered Items
     */
    'get'(
      parameters: Parameters<Paths.ListOrderedItems.QueryParameters & Paths.ListOrderedItems.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.ListOrderedItems.Responses.$200>
  }
  ['/api/v1/account']: {
    /**
     * getAccount - Get Account
     */
    'get'(
      parameters?: Parameters<UnknownParamsObject> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.GetAccount.Responses.$200>
    /**
     * deleteAccount - Delete Account
     */
    'delete'(
      parameters?: Parameters<UnknownParamsObject> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.DeleteAccount.Responses.$204>
    /**
     * updateAccount - Update Account
     */
    'patch'(
      parameters?: Parameters<UnknownParamsObject> | null,
      data?: Paths.UpdateAccount.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.UpdateAccount.Responses.$200>
  }
  ['/api/v1/account/deletion-blockers']: {
    /**
     * listDeletionBlockers - List Deletion Blockers
     */
    'get'(
      parameters?: Parameters<UnknownParamsObject> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.ListDeletionBlockers.Responses.$200>
  }
  ['/api/v1/stores/{storeId}/agents']: {
    /**
     * listAgents - List Agents
     */
    'get'(
      parameters: Parameters<Paths.ListAgents.QueryParameters & Paths.ListAgents.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.ListAgents.Responses.$200>
  }
  ['/api/v1/stores/{storeId}/agents/trails']: {
    /**
     * listAgentTrails - List Agent Trails
     */
    'get'(
      parameters: Parameters<Paths.ListAgentTrails.QueryParameters & Paths.ListAgentTrails.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.ListAgentTrails.Responses.$200>
  }
  ['/api/v1/stores/{storeId}/agents/{id}/duty']: {
    /**
     * setAgentDuty - Set Agent Duty
     */
    'put'(
      parameters: Parameters<Paths.SetAgentDuty.PathParameters>,
      data?: Paths.SetAgentDuty.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.SetAgentDuty.Responses.$200>
  }
  ['/api/v1/stores/{storeId}/agents/{id}/cash-handovers']: {
    /**
     * confirmCashHandover - Confirm Cash Handover
     */
    'post'(
      parameters: Parameters<Paths.ConfirmCashHandover.PathParameters>,
      data?: Paths.ConfirmCashHandover.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.ConfirmCashHandover.Responses.$201>
  }
  ['/api/v1/stores/{storeId}/alerts']: {
    /**
     * listAlerts - List Alerts
     */
    'get'(
      parameters: Parameters<Paths.ListAlerts.QueryParameters & Paths.ListAlerts.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.ListAlerts.Responses.$200>
  }
  ['/api/v1/stores/{storeId}/alerts/unread-count']: {
    /**
     * getAlertUnreadCount - Get Alert Unread Count
     */
    'get'(
      parameters: Parameters<Paths.GetAlertUnreadCount.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.GetAlertUnreadCount.Responses.$200>
  }
  ['/api/v1/stores/{storeId}/alerts/read']: {
    /**
     * markAlertsRead - Mark Alerts Read
     */
    'post'(
      parameters: Parameters<Paths.MarkAlertsRead.PathParameters>,
      data?: Paths.MarkAlertsRead.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.MarkAlertsRead.Responses.$204>
  }
  ['/api/v1/auth/apple/authorize']: {
    /**
     * startAppleSignIn - Start Apple Sign In
     */
    'get'(
      parameters?: Parameters<Paths.StartAppleSignIn.QueryParameters> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<any>
  }
  ['/api/v1/auth/apple/callback']: {
    /**
     * receiveAppleCallback - Receive Apple Callback
     */
    'post'(
      parameters?: Parameters<UnknownParamsObject> | null,
      data?: Paths.ReceiveAppleCallback.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<any>
  }
  ['/api/v1/auth/apple/token']: {
    /**
     * exchangeAppleCode - Exchange Apple Code
     */
    'post'(
      parameters?: Parameters<UnknownParamsObject> | null,
      data?: Paths.ExchangeAppleCode.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.ExchangeAppleCode.Responses.$200>
  }
  ['/api/v1/auth/methods']: {
    /**
     * getSignInMethods - Get Sign In Methods
     */
    'get'(
      parameters?: Parameters<UnknownParamsObject> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.GetSignInMethods.Responses.$200>
  }
  ['/api/v1/auth/code']: {
    /**
     * sendSignInCode - Send Sign In Code
     */
    'post'(
      parameters?: Parameters<UnknownParamsObject> | null,
      data?: Paths.SendSignInCode.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.SendSignInCode.Responses.$204>
  }
  ['/api/v1/auth/verify']: {
    /**
     * verifySignInCode - Verify Sign In Code
     */
    'post'(
      parameters?: Parameters<UnknownParamsObject> | null,
      data?: Paths.VerifySignInCode.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.VerifySignInCode.Responses.$200>
  }
  ['/api/v1/auth/sign-out']: {
    /**
     * endSession - End Session
     */
    'post'(
      parameters?: Parameters<UnknownParamsObject> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.EndSession.Responses.$204>
  }
  ['/api/v1/stores/{storeId}/banners']: {
    /**
     * listBanners - List Banners
     */
    'get'(
      parameters: Parameters<Paths.ListBanners.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.ListBanners.Responses.$200>
    /**
     * createBanner - Create Banner
     */
    'post'(
      parameters: Parameters<Paths.CreateBanner.PathParameters>,
      data?: Paths.CreateBanner.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.CreateBanner.Responses.$201>
  }
  ['/api/v1/stores/{storeId}/banners/{id}']: {
    /**
     * updateBanner - Update Banner
     */
    'put'(
      parameters: Parameters<Paths.UpdateBanner.PathParameters>,
      data?: Paths.UpdateBanner.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.UpdateBanner.Responses.$200>
    /**
     * deleteBanner - Delete Banner
     */
    'delete'(
      parameters: Parameters<Paths.DeleteBanner.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.DeleteBanner.Responses.$204>
  }
  ['/api/v1/storefronts/{slug}/banners']: {
    /**
     * listStorefrontBanners - List Storefront Banners
     */
    'get'(
      parameters: Parameters<Paths.ListStorefrontBanners.QueryParameters & Paths.ListStorefrontBanners.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.ListStorefrontBanners.Responses.$200>
  }
  ['/api/v1/stores/{storeId}/campaigns']: {
    /**
     * listCampaigns - List Campaigns
     */
    'get'(
      parameters: Parameters<Paths.ListCampaigns.QueryParameters & Paths.ListCampaigns.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.ListCampaigns.Responses.$200>
    /**
     * createCampaign - Create Campaign
     */
    'post'(
      parameters: Parameters<Paths.CreateCampaign.PathParameters>,
      data?: Paths.CreateCampaign.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.CreateCampaign.Responses.$201>
  }
  ['/api/v1/stores/{storeId}/campaigns/{id}']: {
    /**
     * getCampaign - Get Campaign
     */
    'get'(
      parameters: Parameters<Paths.GetCampaign.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.GetCampaign.Responses.$200>
    /**
     * updateCampaign - Update Campaign
     */
    'put'(
      parameters: Parameters<Paths.UpdateCampaign.PathParameters>,
      data?: Paths.UpdateCampaign.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.UpdateCampaign.Responses.$200>
    /**
     * deleteCampaign - Delete Campaign
     */
    'delete'(
      parameters: Parameters<Paths.DeleteCampaign.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.DeleteCampaign.Responses.$204>
  }
  ['/api/v1/stores/{storeId}/campaigns/{id}/send']: {
    /**
     * sendCampaign - Send Campaign
     */
    'post'(
      parameters: Parameters<Paths.SendCampaign.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.SendCampaign.Responses.$200>
  }
  ['/api/v1/stores/{storeId}/campaigns/{id}/stop']: {
    /**
     * stopCampaign - Stop Campaign
     */
    'post'(
      parameters: Parameters<Paths.StopCampaign.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.StopCampaign.Responses.$200>
  }
  ['/api/v1/stores/{storeId}/campaigns/{id}/test-email']: {
    /**
     * sendTestEmail - Send Test Email
     */
    'post'(
      parameters: Parameters<Paths.SendTestEmail.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.SendTestEmail.Responses.$204>
  }
  ['/api/v1/stores/{storeId}/catalog']: {
    /**
     * getCatalogSummary - Get Catalog Summary
     */
    'get'(
      parameters: Parameters<Paths.GetCatalogSummary.QueryParameters & Paths.GetCatalogSummary.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.GetCatalogSummary.Responses.$200>
  }
  ['/api/v1/stores/{storeId}/catalog/languages']: {
    /**
     * listLanguageCoverage - List Language Coverage
     */
    'get'(
      parameters: Parameters<Paths.ListLanguageCoverage.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.ListLanguageCoverage.Responses.$200>
  }
  ['/api/v1/stores/{storeId}/categories']: {
    /**
     * listCategories - List Categories
     */
    'get'(
      parameters: Parameters<Paths.ListCategories.QueryParameters & Paths.ListCategories.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.ListCategories.Responses.$200>
    /**
     * createCategory - Create Category
     */
    'post'(
      parameters: Parameters<Paths.CreateCategory.PathParameters>,
      data?: Paths.CreateCategory.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.CreateCategory.Responses.$201>
  }
  ['/api/v1/stores/{storeId}/categories/order']: {
    /**
     * reorderCategories - Reorder Categories
     */
    'put'(
      parameters: Parameters<Paths.ReorderCategories.PathParameters>,
      data?: Paths.ReorderCategories.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.ReorderCategories.Responses.$204>
  }
  ['/api/v1/stores/{storeId}/categories/{id}']: {
    /**
     * renameCategory - Rename Category
     */
    'patch'(
      parameters: Parameters<Paths.RenameCategory.PathParameters>,
      data?: Paths.RenameCategory.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.RenameCategory.Responses.$200>
    /**
     * deleteCategory - Delete Category
     */
    'delete'(
      parameters: Parameters<Paths.DeleteCategory.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.DeleteCategory.Responses.$204>
  }
  ['/api/v1/stores/{storeId}/chat-threads']: {
    /**
     * listChatThreads - List Chat Threads
     */
    'get'(
      parameters: Parameters<Paths.ListChatThreads.QueryParameters & Paths.ListChatThreads.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.ListChatThreads.Responses.$200>
  }
  ['/api/v1/stores/{storeId}/chat-threads/unread-count']: {
    /**
     * getChatUnreadCount - Get Chat Unread Count
     */
    'get'(
      parameters: Parameters<Paths.GetChatUnreadCount.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.GetChatUnreadCount.Responses.$200>
  }
  ['/api/v1/stores/{storeId}/orders/{id}/messages']: {
    /**
     * listChatMessages - List Chat Messages
     */
    'get'(
      parameters: Parameters<Paths.ListChatMessages.QueryParameters & Paths.ListChatMessages.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.ListChatMessages.Responses.$200>
    /**
     * sendChatMessage - Send Chat Message
     */
    'post'(
      parameters: Parameters<Paths.SendChatMessage.PathParameters>,
      data?: Paths.SendChatMessage.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.SendChatMessage.Responses.$201>
  }
  ['/api/v1/stores/{storeId}/orders/{id}/messages/read']: {
    /**
     * markChatRead - Mark Chat Read
     */
    'post'(
      parameters: Parameters<Paths.MarkChatRead.PathParameters>,
      data?: Paths.MarkChatRead.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.MarkChatRead.Responses.$204>
  }
  ['/api/v1/storefronts/{slug}/orders/{id}/messages']: {
    /**
     * listCustomerChatMessages - List Customer Chat Messages
     */
    'get'(
      parameters: Parameters<Paths.ListCustomerChatMessages.QueryParameters & Paths.ListCustomerChatMessages.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.ListCustomerChatMessages.Responses.$200>
    /**
     * sendCustomerChatMessage - Send Customer Chat Message
     */
    'post'(
      parameters: Parameters<Paths.SendCustomerChatMessage.PathParameters>,
      data?: Paths.SendCustomerChatMessage.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.SendCustomerChatMessage.Responses.$201>
  }
  ['/api/v1/storefronts/{slug}/orders/{id}/messages/read']: {
    /**
     * markCustomerChatRead - Mark Customer Chat Read
     */
    'post'(
      parameters: Parameters<Paths.MarkCustomerChatRead.PathParameters>,
      data?: Paths.MarkCustomerChatRead.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.MarkCustomerChatRead.Responses.$204>
  }
  ['/api/v1/storefronts/{slug}/unread-chats']: {
    /**
     * listUnreadCustomerChats - List Unread Customer Chats
     */
    'get'(
      parameters: Parameters<Paths.ListUnreadCustomerChats.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.ListUnreadCustomerChats.Responses.$200>
  }
  ['/api/v1/stores/{storeId}/customers']: {
    /**
     * listCustomers - List Customers
     */
    'get'(
      parameters: Parameters<Paths.ListCustomers.QueryParameters & Paths.ListCustomers.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.ListCustomers.Responses.$200>
  }
  ['/api/v1/stores/{storeId}/customers/summary']: {
    /**
     * getCustomerSummary - Get Customer Summary
     */
    'get'(
      parameters: Parameters<Paths.GetCustomerSummary.QueryParameters & Paths.GetCustomerSummary.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.GetCustomerSummary.Responses.$200>
  }
  ['/api/v1/stores/{storeId}/customers/{id}']: {
    /**
     * getCustomer - Get Customer
     */
    'get'(
      parameters: Parameters<Paths.GetCustomer.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.GetCustomer.Responses.$200>
  }
  ['/api/v1/stores/{storeId}/customers/{id}/note']: {
    /**
     * updateCustomerNote - Update Customer Note
     */
    'put'(
      parameters: Parameters<Paths.UpdateCustomerNote.PathParameters>,
      data?: Paths.UpdateCustomerNote.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.UpdateCustomerNote.Responses.$200>
  }
  ['/api/v1/storefronts/{slug}/profile']: {
    /**
     * getProfile - Get Profile
     */
    'get'(
      parameters: Parameters<Paths.GetProfile.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.GetProfile.Responses.$200>
    /**
     * updateProfile - Update Profile
     */
    'put'(
      parameters: Parameters<Paths.UpdateProfile.PathParameters>,
      data?: Paths.UpdateProfile.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.UpdateProfile.Responses.$200>
  }
  ['/api/v1/storefronts/{slug}/addresses']: {
    /**
     * listAddresses - List Addresses
     */
    'get'(
      parameters: Parameters<Paths.ListAddresses.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.ListAddresses.Responses.$200>
    /**
     * createAddress - Create Address
     */
    'post'(
      parameters: Parameters<Paths.CreateAddress.PathParameters>,
      data?: Paths.CreateAddress.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.CreateAddress.Responses.$201>
  }
  ['/api/v1/storefronts/{slug}/addresses/{id}']: {
    /**
     * updateAddress - Update Address
     */
    'put'(
      parameters: Parameters<Paths.UpdateAddress.PathParameters>,
      data?: Paths.UpdateAddress.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.UpdateAddress.Responses.$200>
    /**
     * deleteAddress - Delete Address
     */
    'delete'(
      parameters: Parameters<Paths.DeleteAddress.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.DeleteAddress.Responses.$204>
  }
  ['/api/v1/stores/{storeId}/orders/{id}/assign']: {
    /**
     * assignOrder - Assign Order
     */
    'post'(
      parameters: Parameters<Paths.AssignOrder.PathParameters>,
      data?: Paths.AssignOrder.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.AssignOrder.Responses.$200>
  }
  ['/api/v1/stores/{storeId}/orders/{id}/dispatch']: {
    /**
     * dispatchOrder - Dispatch Order
     * 
     * Assign the nearest eligible agent. With none, the task stays unassigned and staff get an alert.
     */
    'post'(
      parameters: Parameters<Paths.DispatchOrder.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.DispatchOrder.Responses.$200>
  }
  ['/api/v1/stores/{storeId}/gift-cards']: {
    /**
     * listGiftCards - List Gift Cards
     */
    'get'(
      parameters: Parameters<Paths.ListGiftCards.QueryParameters & Paths.ListGiftCards.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.ListGiftCards.Responses.$200>
    /**
     * createGiftCard - Create Gift Card
     */
    'post'(
      parameters: Parameters<Paths.CreateGiftCard.HeaderParameters & Paths.CreateGiftCard.PathParameters>,
      data?: Paths.CreateGiftCard.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.CreateGiftCard.Responses.$201>
  }
  ['/api/v1/stores/{storeId}/gift-cards/{id}']: {
    /**
     * getGiftCard - Get Gift Card
     */
    'get'(
      parameters: Parameters<Paths.GetGiftCard.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.GetGiftCard.Responses.$200>
    /**
     * updateGiftCard - Update Gift Card
     */
    'patch'(
      parameters: Parameters<Paths.UpdateGiftCard.PathParameters>,
      data?: Paths.UpdateGiftCard.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.UpdateGiftCard.Responses.$200>
  }
  ['/api/v1/stores/{storeId}/gift-cards/{id}/end']: {
    /**
     * endGiftCard - End Gift Card
     */
    'post'(
      parameters: Parameters<Paths.EndGiftCard.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.EndGiftCard.Responses.$200>
  }
  ['/api/v1/stores/{storeId}/gift-cards/{id}/redemptions']: {
    /**
     * listGiftCardRedemptions - List Gift Card Redemptions
     */
    'get'(
      parameters: Parameters<Paths.ListGiftCardRedemptions.QueryParameters & Paths.ListGiftCardRedemptions.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.ListGiftCardRedemptions.Responses.$200>
  }
  ['/api/v1/storefronts/{slug}/inbox']: {
    /**
     * listInboxMessages - List Inbox Messages
     */
    'get'(
      parameters: Parameters<Paths.ListInboxMessages.QueryParameters & Paths.ListInboxMessages.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.ListInboxMessages.Responses.$200>
  }
  ['/api/v1/storefronts/{slug}/inbox/summary']: {
    /**
     * getInboxSummary - Get Inbox Summary
     */
    'get'(
      parameters: Parameters<Paths.GetInboxSummary.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.GetInboxSummary.Responses.$200>
  }
  ['/api/v1/storefronts/{slug}/inbox/read']: {
    /**
     * markInboxRead - Mark Inbox Read
     */
    'post'(
      parameters: Parameters<Paths.MarkInboxRead.PathParameters>,
      data?: Paths.MarkInboxRead.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.MarkInboxRead.Responses.$204>
  }
  ['/api/v1/invites/{token}']: {
    /**
     * getInvite - Get Invite
     */
    'get'(
      parameters: Parameters<Paths.GetInvite.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.GetInvite.Responses.$200>
  }
  ['/api/v1/invites/{token}/accept']: {
    /**
     * acceptInvite - Accept Invite
     */
    'post'(
      parameters: Parameters<Paths.AcceptInvite.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.AcceptInvite.Responses.$200>
  }
  ['/api/v1/account/invites']: {
    /**
     * listWaitingInvites - List Waiting Invites
     */
    'get'(
      parameters?: Parameters<UnknownParamsObject> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.ListWaitingInvites.Responses.$200>
  }
  ['/api/v1/account/invites/{id}/accept']: {
    /**
     * acceptWaitingInvite - Accept Waiting Invite
     */
    'post'(
      parameters: Parameters<Paths.AcceptWaitingInvite.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.AcceptWaitingInvite.Responses.$200>
  }
  ['/api/v1/stores/{storeId}/items']: {
    /**
     * listItems - List Items
     */
    'get'(
      parameters: Parameters<Paths.ListItems.QueryParameters & Paths.ListItems.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.ListItems.Responses.$200>
    /**
     * createItem - Create Item
     */
    'post'(
      parameters: Parameters<Paths.CreateItem.HeaderParameters & Paths.CreateItem.PathParameters>,
      data?: Paths.CreateItem.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.CreateItem.Responses.$201>
  }
  ['/api/v1/stores/{storeId}/items/import']: {
    /**
     * importItems - Import Items
     */
    'post'(
      parameters: Parameters<Paths.ImportItems.QueryParameters & Paths.ImportItems.PathParameters>,
      data?: Paths.ImportItems.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.ImportItems.Responses.$200>
  }
  ['/api/v1/stores/{storeId}/items/export']: {
    /**
     * exportItems - Export Items
     */
    'get'(
      parameters: Parameters<Paths.ExportItems.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.ExportItems.Responses.$200>
  }
  ['/api/v1/stores/{storeId}/items/{id}']: {
    /**
     * getItem - Get Item
     */
    'get'(
      parameters: Parameters<Paths.GetItem.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.GetItem.Responses.$200>
    /**
     * updateItem - Update Item
     */
    'patch'(
      parameters: Parameters<Paths.UpdateItem.PathParameters>,
      data?: Paths.UpdateItem.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.UpdateItem.Responses.$200>
    /**
     * deleteItem - Delete Item
     */
    'delete'(
      parameters: Parameters<Paths.DeleteItem.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.DeleteItem.Responses.$204>
  }
  ['/api/v1/stores/{storeId}/marketing/summary']: {
    /**
     * getMarketingSummary - Get Marketing Summary
     */
    'get'(
      parameters: Parameters<Paths.GetMarketingSummary.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.GetMarketingSummary.Responses.$200>
  }
  ['/api/v1/stores/{storeId}/members']: {
    /**
     * listMembers - List Members
     */
    'get'(
      parameters: Parameters<Paths.ListMembers.QueryParameters & Paths.ListMembers.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.ListMembers.Responses.$200>
  }
  ['/api/v1/stores/{storeId}/members/invite']: {
    /**
     * inviteMember - Invite Member
     */
    'post'(
      parameters: Parameters<Paths.InviteMember.PathParameters>,
      data?: Paths.InviteMember.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.InviteMember.Responses.$201>
  }
  ['/api/v1/stores/{storeId}/members/{id}']: {
    /**
     * getMember - Get Member
     */
    'get'(
      parameters: Parameters<Paths.GetMember.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.GetMember.Responses.$200>
    /**
     * updateMember - Update Member
     */
    'patch'(
      parameters: Parameters<Paths.UpdateMember.PathParameters>,
      data?: Paths.UpdateMember.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.UpdateMember.Responses.$200>
    /**
     * removeMember - Remove Member
     */
    'delete'(
      parameters: Parameters<Paths.RemoveMember.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.RemoveMember.Responses.$204>
  }
  ['/api/v1/stores/{storeId}/members/{id}/resend']: {
    /**
     * resendInvite - Resend Invite
     */
    'post'(
      parameters: Parameters<Paths.ResendInvite.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.ResendInvite.Responses.$200>
  }
  ['/api/v1/storefronts/{slug}/orders/{id}/tracking']: {
    /**
     * getOrderTracking - Get Order Tracking
     */
    'get'(
      parameters: Parameters<Paths.GetOrderTracking.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.GetOrderTracking.Responses.$200>
  }
  ['/api/v1/stores/{storeId}/outlets']: {
    /**
     * listOutlets - List Outlets
     */
    'get'(
      parameters: Parameters<Paths.ListOutlets.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.ListOutlets.Responses.$200>
    /**
     * createOutlet - Create Outlet
     */
    'post'(
      parameters: Parameters<Paths.CreateOutlet.PathParameters>,
      data?: Paths.CreateOutlet.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.CreateOutlet.Responses.$201>
  }
  ['/api/v1/stores/{storeId}/outlets/{id}']: {
    /**
     * updateOutlet - Update Outlet
     */
    'patch'(
      parameters: Parameters<Paths.UpdateOutlet.PathParameters>,
      data?: Paths.UpdateOutlet.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.UpdateOutlet.Responses.$200>
  }
  ['/api/v1/stores/{storeId}/outlets/{id}/pause']: {
    /**
     * setOutletPaused - Set Outlet Paused
     */
    'put'(
      parameters: Parameters<Paths.SetOutletPaused.PathParameters>,
      data?: Paths.SetOutletPaused.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.SetOutletPaused.Responses.$200>
  }
  ['/api/v1/stores/{storeId}/payment-settings']: {
    /**
     * getPaymentSettings - Get Payment Settings
     */
    'get'(
      parameters: Parameters<Paths.GetPaymentSettings.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.GetPaymentSettings.Responses.$200>
  }
  ['/api/v1/stores/{storeId}/gateway-connection']: {
    /**
     * connectGateway - Connect Gateway
     */
    'put'(
      parameters: Parameters<Paths.ConnectGateway.PathParameters>,
      data?: Paths.ConnectGateway.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.ConnectGateway.Responses.$200>
    /**
     * disconnectGateway - Disconnect Gateway
     */
    'delete'(
      parameters: Parameters<Paths.DisconnectGateway.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.DisconnectGateway.Responses.$200>
  }
  ['/api/v1/storefronts/{slug}/orders/{id}/pay']: {
    /**
     * payOrder - Pay Order
     */
    'post'(
      parameters: Parameters<Paths.PayOrder.QueryParameters & Paths.PayOrder.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.PayOrder.Responses.$200>
  }
  ['/api/v1/storefronts/{slug}/orders/{id}/refresh-payment']: {
    /**
     * refreshOrderPayment - Refresh Order Payment
     */
    'post'(
      parameters: Parameters<Paths.RefreshOrderPayment.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.RefreshOrderPayment.Responses.$200>
  }
  ['/api/v1/storefronts/{slug}/orders/{id}/switch-to-cash']: {
    /**
     * switchToCash - Switch To Cash
     */
    'post'(
      parameters: Parameters<Paths.SwitchToCash.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.SwitchToCash.Responses.$200>
  }
  ['/api/v1/places']: {
    /**
     * searchPlaces - Search Places
     */
    'get'(
      parameters?: Parameters<Paths.SearchPlaces.QueryParameters> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.SearchPlaces.Responses.$200>
  }
  ['/api/v1/places/nearest']: {
    /**
     * findNearestPlace - Find Nearest Place
     */
    'get'(
      parameters?: Parameters<Paths.FindNearestPlace.QueryParameters> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.FindNearestPlace.Responses.$200>
  }
  ['/api/v1/stores/{storeId}/promos']: {
    /**
     * listPromos - List Promos
     */
    'get'(
      parameters: Parameters<Paths.ListPromos.QueryParameters & Paths.ListPromos.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.ListPromos.Responses.$200>
    /**
     * createPromo - Create Promo
     */
    'post'(
      parameters: Parameters<Paths.CreatePromo.PathParameters>,
      data?: Paths.CreatePromo.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.CreatePromo.Responses.$201>
  }
  ['/api/v1/stores/{storeId}/promos/{id}']: {
    /**
     * getPromo - Get Promo
     */
    'get'(
      parameters: Parameters<Paths.GetPromo.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.GetPromo.Responses.$200>
    /**
     * updatePromo - Update Promo
     */
    'put'(
      parameters: Parameters<Paths.UpdatePromo.PathParameters>,
      data?: Paths.UpdatePromo.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.UpdatePromo.Responses.$200>
  }
  ['/api/v1/stores/{storeId}/promos/{id}/end']: {
    /**
     * endPromo - End Promo
     */
    'post'(
      parameters: Parameters<Paths.EndPromo.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.EndPromo.Responses.$200>
  }
  ['/api/v1/stores/{storeId}/promos/{id}/restart']: {
    /**
     * restartPromo - Restart Promo
     */
    'post'(
      parameters: Parameters<Paths.RestartPromo.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.RestartPromo.Responses.$200>
  }
  ['/api/v1/stores/{storeId}/promos/{id}/redemptions']: {
    /**
     * listPromoRedemptions - List Promo Redemptions
     */
    'get'(
      parameters: Parameters<Paths.ListPromoRedemptions.QueryParameters & Paths.ListPromoRedemptions.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.ListPromoRedemptions.Responses.$200>
  }
  ['/api/v1/storefronts/{slug}/orders/{id}/rating']: {
    /**
     * getOrderRating - Get Order Rating
     */
    'get'(
      parameters: Parameters<Paths.GetOrderRating.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.GetOrderRating.Responses.$200>
    /**
     * rateOrder - Rate Order
     */
    'post'(
      parameters: Parameters<Paths.RateOrder.PathParameters>,
      data?: Paths.RateOrder.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.RateOrder.Responses.$201>
  }
  ['/api/v1/stores/{storeId}/ratings']: {
    /**
     * listRatings - List Ratings
     */
    'get'(
      parameters: Parameters<Paths.ListRatings.QueryParameters & Paths.ListRatings.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.ListRatings.Responses.$200>
  }
  ['/api/v1/stores/{storeId}/ratings/summary']: {
    /**
     * getRatingSummary - Get Rating Summary
     */
    'get'(
      parameters: Parameters<Paths.GetRatingSummary.QueryParameters & Paths.GetRatingSummary.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.GetRatingSummary.Responses.$200>
  }
  ['/api/v1/stores/{storeId}/orders/{id}/refund']: {
    /**
     * refundOrder - Refund Order
     */
    'post'(
      parameters: Parameters<Paths.RefundOrder.PathParameters>,
      data?: Paths.RefundOrder.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.RefundOrder.Responses.$200>
  }
  ['/api/v1/stores/{storeId}/orders/{id}/refunds']: {
    /**
     * listOrderRefunds - List Order Refunds
     */
    'get'(
      parameters: Parameters<Paths.ListOrderRefunds.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.ListOrderRefunds.Responses.$200>
  }
  ['/api/v1/stores/{storeId}/refunds/failed']: {
    /**
     * listFailedRefunds - List Failed Refunds
     */
    'get'(
      parameters: Parameters<Paths.ListFailedRefunds.QueryParameters & Paths.ListFailedRefunds.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.ListFailedRefunds.Responses.$200>
  }
  ['/api/v1/stores/{storeId}/refunds/{id}/retry']: {
    /**
     * retryRefund - Retry Refund
     */
    'post'(
      parameters: Parameters<Paths.RetryRefund.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.RetryRefund.Responses.$200>
  }
  ['/api/v1/stores/{storeId}/refunds/{id}/settle-in-cash']: {
    /**
     * settleRefundInCash - Settle Refund In Cash
     */
    'post'(
      parameters: Parameters<Paths.SettleRefundInCash.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.SettleRefundInCash.Responses.$200>
  }
  ['/api/v1/stores/{storeId}/orders/{id}/receipt']: {
    /**
     * getReceipt - Get Receipt
     */
    'get'(
      parameters: Parameters<Paths.GetReceipt.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.GetReceipt.Responses.$200>
  }
  ['/api/v1/stores/{storeId}/reports/sales']: {
    /**
     * getSalesReport - Get Sales Report
     */
    'get'(
      parameters: Parameters<Paths.GetSalesReport.QueryParameters & Paths.GetSalesReport.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.GetSalesReport.Responses.$200>
  }
  ['/api/v1/stores/{storeId}/reports/sales.csv']: {
    /**
     * exportSales - Export Sales
     */
    'get'(
      parameters: Parameters<Paths.ExportSales.QueryParameters & Paths.ExportSales.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.ExportSales.Responses.$200>
  }
  ['/api/v1/stores/{storeId}/reports/vendors.csv']: {
    /**
     * exportVendorStatement - Export Vendor Statement
     */
    'get'(
      parameters: Parameters<Paths.ExportVendorStatement.QueryParameters & Paths.ExportVendorStatement.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.ExportVendorStatement.Responses.$200>
  }
  ['/api/v1/stores/{storeId}/schedule']: {
    /**
     * listScheduleEntries - List Schedule Entries
     */
    'get'(
      parameters: Parameters<Paths.ListScheduleEntries.QueryParameters & Paths.ListScheduleEntries.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.ListScheduleEntries.Responses.$200>
  }
  ['/api/v1/stores/{storeId}/segments']: {
    /**
     * listSegments - List Segments
     */
    'get'(
      parameters: Parameters<Paths.ListSegments.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.ListSegments.Responses.$200>
    /**
     * createSegment - Create Segment
     */
    'post'(
      parameters: Parameters<Paths.CreateSegment.PathParameters>,
      data?: Paths.CreateSegment.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.CreateSegment.Responses.$201>
  }
  ['/api/v1/stores/{storeId}/segments/{id}']: {
    /**
     * updateSegment - Update Segment
     */
    'put'(
      parameters: Parameters<Paths.UpdateSegment.PathParameters>,
      data?: Paths.UpdateSegment.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.UpdateSegment.Responses.$200>
    /**
     * deleteSegment - Delete Segment
     */
    'delete'(
      parameters: Parameters<Paths.DeleteSegment.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.DeleteSegment.Responses.$204>
  }
  ['/api/v1/stores/{storeId}/stock']: {
    /**
     * listStock - List Stock
     */
    'get'(
      parameters: Parameters<Paths.ListStock.QueryParameters & Paths.ListStock.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.ListStock.Responses.$200>
    /**
     * updateStock - Update Stock
     */
    'put'(
      parameters: Parameters<Paths.UpdateStock.PathParameters>,
      data?: Paths.UpdateStock.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.UpdateStock.Responses.$200>
  }
  ['/api/v1/currencies']: {
    /**
     * listCurrencies - List Currencies
     */
    'get'(
      parameters?: Parameters<UnknownParamsObject> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.ListCurrencies.Responses.$200>
  }
  ['/api/v1/storefronts']: {
    /**
     * searchStores - Search Stores
     */
    'get'(
      parameters?: Parameters<Paths.SearchStores.QueryParameters> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.SearchStores.Responses.$200>
  }
  ['/api/v1/stores']: {
    /**
     * createStore - Create Store
     */
    'post'(
      parameters?: Parameters<Paths.CreateStore.HeaderParameters> | null,
      data?: Paths.CreateStore.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.CreateStore.Responses.$201>
  }
  ['/api/v1/stores/{storeId}']: {
    /**
     * getStore - Get Store
     */
    'get'(
      parameters: Parameters<Paths.GetStore.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.GetStore.Responses.$200>
    /**
     * updateStore - Update Store
     */
    'patch'(
      parameters: Parameters<Paths.UpdateStore.PathParameters>,
      data?: Paths.UpdateStore.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.UpdateStore.Responses.$200>
  }
  ['/api/v1/stores/{storeId}/dashboard']: {
    /**
     * getDashboard - Get Dashboard
     */
    'get'(
      parameters: Parameters<Paths.GetDashboard.QueryParameters & Paths.GetDashboard.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.GetDashboard.Responses.$200>
  }
  ['/api/v1/stores/{storeId}/subscription-plans']: {
    /**
     * listSubscriptionPlans - List Subscription Plans
     */
    'get'(
      parameters: Parameters<Paths.ListSubscriptionPlans.QueryParameters & Paths.ListSubscriptionPlans.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.ListSubscriptionPlans.Responses.$200>
    /**
     * createSubscriptionPlan - Create Subscription Plan
     */
    'post'(
      parameters: Parameters<Paths.CreateSubscriptionPlan.PathParameters>,
      data?: Paths.CreateSubscriptionPlan.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.CreateSubscriptionPlan.Responses.$201>
  }
  ['/api/v1/stores/{storeId}/subscription-plans/{id}']: {
    /**
     * getSubscriptionPlan - Get Subscription Plan
     */
    'get'(
      parameters: Parameters<Paths.GetSubscriptionPlan.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.GetSubscriptionPlan.Responses.$200>
    /**
     * updateSubscriptionPlan - Update Subscription Plan
     */
    'patch'(
      parameters: Parameters<Paths.UpdateSubscriptionPlan.PathParameters>,
      data?: Paths.UpdateSubscriptionPlan.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.UpdateSubscriptionPlan.Responses.$200>
    /**
     * endSubscriptionPlan - End Subscription Plan
     */
    'delete'(
      parameters: Parameters<Paths.EndSubscriptionPlan.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.EndSubscriptionPlan.Responses.$204>
  }
  ['/api/v1/stores/{storeId}/subscription-plans/{id}/subscribers']: {
    /**
     * listSubscribers - List Subscribers
     */
    'get'(
      parameters: Parameters<Paths.ListSubscribers.QueryParameters & Paths.ListSubscribers.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.ListSubscribers.Responses.$200>
  }
  ['/api/v1/stores/{storeId}/subscriptions/{id}']: {
    /**
     * endSubscription - End Subscription
     */
    'delete'(
      parameters: Parameters<Paths.EndSubscription.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.EndSubscription.Responses.$204>
  }
  ['/api/v1/storefronts/{slug}/items/{id}/subscription-plans']: {
    /**
     * listSubscriptionOffers - List Subscription Offers
     */
    'get'(
      parameters: Parameters<Paths.ListSubscriptionOffers.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.ListSubscriptionOffers.Responses.$200>
  }
  ['/api/v1/storefronts/{slug}/subscriptions/quote']: {
    /**
     * quoteSubscription - Quote Subscription
     */
    'post'(
      parameters: Parameters<Paths.QuoteSubscription.PathParameters>,
      data?: Paths.QuoteSubscription.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.QuoteSubscription.Responses.$200>
  }
  ['/api/v1/storefronts/{slug}/subscriptions']: {
    /**
     * createSubscription - Create Subscription
     */
    'post'(
      parameters: Parameters<Paths.CreateSubscription.HeaderParameters & Paths.CreateSubscription.PathParameters>,
      data?: Paths.CreateSubscription.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.CreateSubscription.Responses.$201>
    /**
     * listSubscriptions - List Subscriptions
     */
    'get'(
      parameters: Parameters<Paths.ListSubscriptions.QueryParameters & Paths.ListSubscriptions.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.ListSubscriptions.Responses.$200>
  }
  ['/api/v1/storefronts/{slug}/subscriptions/{id}']: {
    /**
     * getSubscription - Get Subscription
     */
    'get'(
      parameters: Parameters<Paths.GetSubscription.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.GetSubscription.Responses.$200>
    /**
     * updateSubscription - Update Subscription
     */
    'patch'(
      parameters: Parameters<Paths.UpdateSubscription.PathParameters>,
      data?: Paths.UpdateSubscription.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.UpdateSubscription.Responses.$200>
  }
  ['/api/v1/storefronts/{slug}/subscriptions/{id}/skip']: {
    /**
     * skipSubscriptionCycle - Skip Subscription Cycle
     */
    'post'(
      parameters: Parameters<Paths.SkipSubscriptionCycle.PathParameters>,
      data?: Paths.SkipSubscriptionCycle.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.SkipSubscriptionCycle.Responses.$200>
  }
  ['/api/v1/storefronts/{slug}/subscriptions/{id}/pause']: {
    /**
     * pauseSubscription - Pause Subscription
     */
    'post'(
      parameters: Parameters<Paths.PauseSubscription.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.PauseSubscription.Responses.$200>
  }
  ['/api/v1/storefronts/{slug}/subscriptions/{id}/resume']: {
    /**
     * resumeSubscription - Resume Subscription
     */
    'post'(
      parameters: Parameters<Paths.ResumeSubscription.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.ResumeSubscription.Responses.$200>
  }
  ['/api/v1/storefronts/{slug}/subscriptions/{id}/cancel']: {
    /**
     * cancelSubscription - Cancel Subscription
     */
    'post'(
      parameters: Parameters<Paths.CancelSubscription.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.CancelSubscription.Responses.$200>
  }
  ['/api/v1/storefronts/{slug}/subscriptions/{id}/order']: {
    /**
     * placeSubscriptionOrder - Place Subscription Order
     */
    'post'(
      parameters: Parameters<Paths.PlaceSubscriptionOrder.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.PlaceSubscriptionOrder.Responses.$200>
  }
  ['/api/v1/stores/{storeId}/tasks']: {
    /**
     * listTasks - List Tasks
     */
    'get'(
      parameters: Parameters<Paths.ListTasks.QueryParameters & Paths.ListTasks.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.ListTasks.Responses.$200>
  }
  ['/api/v1/stores/{storeId}/tasks/{id}/pickup']: {
    /**
     * pickUpTask - Pick Up Task
     */
    'post'(
      parameters: Parameters<Paths.PickUpTask.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.PickUpTask.Responses.$200>
  }
  ['/api/v1/stores/{storeId}/tasks/{id}/deliver']: {
    /**
     * deliverTask - Deliver Task
     * 
     * Complete the task. `file` is the proof photo, which an agent must send.
     */
    'post'(
      parameters: Parameters<Paths.DeliverTask.PathParameters>,
      data?: Paths.DeliverTask.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.DeliverTask.Responses.$200>
  }
  ['/api/v1/stores/{storeId}/tasks/{id}/fail']: {
    /**
     * failTask - Fail Task
     */
    'post'(
      parameters: Parameters<Paths.FailTask.PathParameters>,
      data?: Paths.FailTask.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.FailTask.Responses.$200>
  }
  ['/api/v1/stores/{storeId}/tasks/{id}/retry']: {
    /**
     * retryTask - Retry Task
     */
    'post'(
      parameters: Parameters<Paths.RetryTask.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.RetryTask.Responses.$200>
  }
  ['/api/v1/stores/{storeId}/tasks/{id}/proof/{fileName}']: {
    /**
     * getProofPhoto - Get Proof Photo
     * 
     * Serve a task's `proofPhotoUrl`, to staff and to the order's customer alike.
     */
    'get'(
      parameters: Parameters<Paths.GetProofPhoto.PathParameters>,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.GetProofPhoto.Responses.$200>
  }
  ['/api/v1/time-zones']: {
    /**
     * listTimeZones - List Time Zones
     */
    'get'(
      parameters?: Parameters<UnknownParamsObject> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.ListTimeZones.Responses.$200>
  }
  ['/api/v1/uploads']: {
    /**
     * uploadImage - Upload Image
     */
    'post'(
      parameters?: Parameters<UnknownParamsObject> | null,
      data?: Paths.UploadImage.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.UploadImage.Responses.$201>
  }
}

export type Client = OpenAPIClient<OperationMethods, PathsDictionary> 

