// Each icon comes by its own path, since Metro would bundle the whole set from the package's root.
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Banknote from 'lucide-react-native/icons/banknote';
import Bell from 'lucide-react-native/icons/bell';
import Calendar from 'lucide-react-native/icons/calendar';
import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Clock from 'lucide-react-native/icons/clock';
import Copy from 'lucide-react-native/icons/copy';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Eye from 'lucide-react-native/icons/eye';
import FastForward from 'lucide-react-native/icons/fast-forward';
import FileText from 'lucide-react-native/icons/file-text';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Gavel from 'lucide-react-native/icons/gavel';
import Handshake from 'lucide-react-native/icons/handshake';
import Hourglass from 'lucide-react-native/icons/hourglass';
import IdCard from 'lucide-react-native/icons/id-card';
import Images from 'lucide-react-native/icons/images';
import Info from 'lucide-react-native/icons/info';
import Landmark from 'lucide-react-native/icons/landmark';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import MapPin from 'lucide-react-native/icons/map-pin';
import Package from 'lucide-react-native/icons/package';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Printer from 'lucide-react-native/icons/printer';
import QrCode from 'lucide-react-native/icons/qr-code';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Ruler from 'lucide-react-native/icons/ruler';
import Search from 'lucide-react-native/icons/search';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Store from 'lucide-react-native/icons/store';
import Tag from 'lucide-react-native/icons/tag';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Trophy from 'lucide-react-native/icons/trophy';
import Truck from 'lucide-react-native/icons/truck';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from './theme.ts';

const ICONS = {
  add: Plus,
  alert: CircleAlert,
  auction: Gavel,
  back: ArrowLeft,
  bank: Landmark,
  bell: Bell,
  calendar: Calendar,
  camera: Camera,
  card: CreditCard,
  check: Check,
  clock: Clock,
  close: X,
  copy: Copy,
  done: CircleCheck,
  down: ChevronDown,
  edit: Pencil,
  fastForward: FastForward,
  forward: ChevronRight,
  identity: IdCard,
  info: Info,
  locate: LocateFixed,
  lock: Lock,
  lots: Package,
  market: Store,
  money: Banknote,
  offline: WifiOff,
  people: Users,
  person: UserRound,
  photos: Images,
  place: MapPin,
  previous: ChevronLeft,
  price: Tag,
  print: Printer,
  qr: QrCode,
  report: FileText,
  request: ClipboardList,
  retry: RefreshCw,
  ruler: Ruler,
  search: Search,
  shield: ShieldCheck,
  signOut: LogOut,
  trades: Handshake,
  trial: FlaskConical,
  trophy: Trophy,
  truck: Truck,
  waiting: Hourglass,
  warning: TriangleAlert,
  watch: Eye,
  zoomIn: ZoomIn,
  zoomOut: ZoomOut,
};

export type IconName = keyof typeof ICONS;

export function Icon({ name, size = 20, colour }: { name: IconName; size?: number; colour?: string }): ReactNode {
  const { ink } = useTheme();
  const Drawing = ICONS[name];
  return (
    <View aria-hidden>
      <Drawing size={size} color={colour ?? ink} />
    </View>
  );
}
