import { LearningsScreen } from './LearningsScreen';

export const assistantRoutes = { Learnings: LearningsScreen };
