// One import each: the package's index would put all of its icons, 5 MB, in the bundle.
import Add from 'iconsax-react-nativejs/dist/esm/Add';
import ArchiveBox from 'iconsax-react-nativejs/dist/esm/ArchiveBox';
import ArrowDown2 from 'iconsax-react-nativejs/dist/esm/ArrowDown2';
import ArrowLeft2 from 'iconsax-react-nativejs/dist/esm/ArrowLeft2';
import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import ArrowRotateLeft from 'iconsax-react-nativejs/dist/esm/ArrowRotateLeft';
import ArrowUp2 from 'iconsax-react-nativejs/dist/esm/ArrowUp2';
import Book1 from 'iconsax-react-nativejs/dist/esm/Book1';
import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import Camera from 'iconsax-react-nativejs/dist/esm/Camera';
import Category from 'iconsax-react-nativejs/dist/esm/Category';
import Chart from 'iconsax-react-nativejs/dist/esm/Chart';
import ClipboardText from 'iconsax-react-nativejs/dist/esm/ClipboardText';
import ClipboardTick from 'iconsax-react-nativejs/dist/esm/ClipboardTick';
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import CloseCircle from 'iconsax-react-nativejs/dist/esm/CloseCircle';
import CloudChange from 'iconsax-react-nativejs/dist/esm/CloudChange';
import CloudCross from 'iconsax-react-nativejs/dist/esm/CloudCross';
import Copy from 'iconsax-react-nativejs/dist/esm/Copy';
import Cpu from 'iconsax-react-nativejs/dist/esm/Cpu';
import Danger from 'iconsax-react-nativejs/dist/esm/Danger';
import DocumentDownload from 'iconsax-react-nativejs/dist/esm/DocumentDownload';
import DocumentText from 'iconsax-react-nativejs/dist/esm/DocumentText';
import DocumentUpload from 'iconsax-react-nativejs/dist/esm/DocumentUpload';
import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import Export from 'iconsax-react-nativejs/dist/esm/Export';
import Eye from 'iconsax-react-nativejs/dist/esm/Eye';
import EyeSlash from 'iconsax-react-nativejs/dist/esm/EyeSlash';
import Filter from 'iconsax-react-nativejs/dist/esm/Filter';
import Flag from 'iconsax-react-nativejs/dist/esm/Flag';
import Folder2 from 'iconsax-react-nativejs/dist/esm/Folder2';
import Gallery from 'iconsax-react-nativejs/dist/esm/Gallery';
import Global from 'iconsax-react-nativejs/dist/esm/Global';
import Home2 from 'iconsax-react-nativejs/dist/esm/Home2';
import Hospital from 'iconsax-react-nativejs/dist/esm/Hospital';
import InfoCircle from 'iconsax-react-nativejs/dist/esm/InfoCircle';
import Key from 'iconsax-react-nativejs/dist/esm/Key';
import Lock from 'iconsax-react-nativejs/dist/esm/Lock';
import Logout from 'iconsax-react-nativejs/dist/esm/Logout';
import Messages2 from 'iconsax-react-nativejs/dist/esm/Messages2';
import MinusCirlce from 'iconsax-react-nativejs/dist/esm/MinusCirlce';
import Play from 'iconsax-react-nativejs/dist/esm/Play';
import Profile2User from 'iconsax-react-nativejs/dist/esm/Profile2User';
import Refresh2 from 'iconsax-react-nativejs/dist/esm/Refresh2';
import Repeat from 'iconsax-react-nativejs/dist/esm/Repeat';
import SearchNormal1 from 'iconsax-react-nativejs/dist/esm/SearchNormal1';
import SearchZoomIn1 from 'iconsax-react-nativejs/dist/esm/SearchZoomIn1';
import SearchZoomOut1 from 'iconsax-react-nativejs/dist/esm/SearchZoomOut1';
import Send2 from 'iconsax-react-nativejs/dist/esm/Send2';
import Setting2 from 'iconsax-react-nativejs/dist/esm/Setting2';
import Setting4 from 'iconsax-react-nativejs/dist/esm/Setting4';
import ShieldTick from 'iconsax-react-nativejs/dist/esm/ShieldTick';
import TaskSquare from 'iconsax-react-nativejs/dist/esm/TaskSquare';
import Teacher from 'iconsax-react-nativejs/dist/esm/Teacher';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import TickSquare from 'iconsax-react-nativejs/dist/esm/TickSquare';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import User from 'iconsax-react-nativejs/dist/esm/User';

export const GLYPHS = {
  action: TaskSquare,
  add: Add,
  archive: ArchiveBox,
  audit: ClipboardTick,
  back: ArrowLeft2,
  calendar: Calendar,
  camera: Camera,
  chart: Chart,
  checklist: ClipboardText,
  clock: Clock,
  complaint: Messages2,
  copy: Copy,
  cross: CloseCircle,
  dashboard: Home2,
  department: Hospital,
  document: DocumentText,
  down: ArrowDown2,
  download: DocumentDownload,
  edit: Edit2,
  equipment: Cpu,
  eye: Eye,
  eyeOff: EyeSlash,
  filter: Filter,
  flag: Flag,
  folder: Folder2,
  forward: ArrowRight2,
  gallery: Gallery,
  info: InfoCircle,
  key: Key,
  language: Global,
  lock: Lock,
  maintenance: Setting2,
  minus: MinusCirlce,
  more: Category,
  offline: CloudCross,
  people: Profile2User,
  person: User,
  play: Play,
  refresh: Refresh2,
  repeat: Repeat,
  search: SearchNormal1,
  zoomIn: SearchZoomIn1,
  zoomOut: SearchZoomOut1,
  send: Send2,
  settings: Setting4,
  share: Export,
  shield: ShieldTick,
  signOut: Logout,
  standard: Book1,
  sync: CloudChange,
  tick: TickCircle,
  tickBox: TickSquare,
  training: Teacher,
  trash: Trash,
  undo: ArrowRotateLeft,
  up: ArrowUp2,
  upload: DocumentUpload,
  warning: Danger,
};
