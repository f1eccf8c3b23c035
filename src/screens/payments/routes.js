import { ClassesScreen } from './ClassesScreen';

export const paymentRoutes = { Classes: ClassesScreen };
