export function addMediaRoutes() {}
