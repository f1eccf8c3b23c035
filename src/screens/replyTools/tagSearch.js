import { createTextFilter } from '../../utils/search';

export const filterTags = createTextFilter(({ name }) => name);
