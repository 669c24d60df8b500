import { AiAccessScreen } from '../../screens/AiAccess/AiAccessScreen';
import { NewTokenScreen } from '../../screens/NewToken/NewTokenScreen';
import { renderSubscriberLayout } from '../subscriberLayout';

export const assistantRoutes = {
  AiAccess: {
    screen: AiAccessScreen,
    linking: 'ai-access',
    layout: renderSubscriberLayout,
  },
  NewToken: { screen: NewTokenScreen, layout: renderSubscriberLayout },
};
