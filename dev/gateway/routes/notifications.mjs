const MAX_NOTIFICATION_COUNT = 500;

/** The push relay. It records notifications and delivers none: only Apple and Google can reach a phone. */
export function addNotificationRoutes({ api, control }) {
  const notifications = [];

  api.post('/notifications', ({ body }, response) => {
    notifications.unshift(body);
    notifications.splice(MAX_NOTIFICATION_COUNT);
    response.json({ invalidTokens: [] });
  });

  control.get('/notifications', ({ query }, response) => {
    response.json(notifications.filter(({ data }) => data.studioId === query.studioId));
  });
}
