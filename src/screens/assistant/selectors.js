import { selectStudio } from '../../store/directory/selectors';

export const selectIsAssistantEnabled = (state) => selectStudio(state)?.assistantEnabled ?? true;
