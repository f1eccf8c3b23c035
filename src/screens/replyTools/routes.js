export const replyToolRoutes = {};
