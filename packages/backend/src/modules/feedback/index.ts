export { describeFeedback } from './describe-feedback.ts'
export { feedbackRoutes } from './feedback-routes.ts'
export { openFeedbackStore } from './feedback-store.ts'
