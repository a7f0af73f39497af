export const paymentRoutes = {};
