import { createTextFilter } from '../../components/SearchableItems';

export const filterClasses = createTextFilter(({ title }) => title);
