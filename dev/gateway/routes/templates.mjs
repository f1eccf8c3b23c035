export function addTemplateRoutes() {}
