import { AuthorizationScreen } from '../../screens/Authorization/AuthorizationScreen';
import { ConnectionScreen } from '../../screens/Connection/ConnectionScreen';
import { ConnectionsScreen } from '../../screens/Connections/ConnectionsScreen';
import { renderSubscriberLayout } from '../subscriberLayout';

export const connectionRoutes = {
  Connections: {
    screen: ConnectionsScreen,
    linking: 'connections',
    layout: renderSubscriberLayout,
  },
  Connection: {
    screen: ConnectionScreen,
    linking: 'connections/:providerId',
    layout: renderSubscriberLayout,
  },
  Authorization: {
    screen: AuthorizationScreen,
    layout: renderSubscriberLayout,
  },
};
