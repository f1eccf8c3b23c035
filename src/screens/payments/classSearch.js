import { createTextFilter } from '../../utils/search';

export const filterClasses = createTextFilter(({ title }) => title);
