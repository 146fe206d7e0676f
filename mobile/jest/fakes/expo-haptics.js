export const ImpactFeedbackStyle = { Medium: "medium" };
export const NotificationFeedbackType = { Success: "success", Error: "error" };

export const impactAsync = jest.fn(async () => {});
export const notificationAsync = jest.fn(async () => {});
