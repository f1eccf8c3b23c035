import { createContext, use } from 'react';

export const ServicesContext = createContext(null);

export function useServices() {
  return use(ServicesContext);
}
