import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';

export const VISIBILITY_ICONS = { friends: Users, public: Globe, private: Lock };
