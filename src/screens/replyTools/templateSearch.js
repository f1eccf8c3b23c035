import { createTextFilter } from '../../utils/search';

export const filterTemplates = createTextFilter(({ name, bodyText }) => `${name} ${bodyText}`);
