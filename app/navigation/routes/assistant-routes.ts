import { AssistantScreen } from '../../customer/AssistantScreen';

export const assistantRoutes = {
  Assistant: { screen: AssistantScreen, linking: 'assistant' },
};
