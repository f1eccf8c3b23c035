import { createTextFilter } from '../../components/SearchableItems';

export const filterTemplates = createTextFilter(({ name, bodyText }) => `${name} ${bodyText}`);
