import File from 'lucide-react-native/icons/file';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Image from 'lucide-react-native/icons/image';
import Music from 'lucide-react-native/icons/music';
import Presentation from 'lucide-react-native/icons/presentation';
import Video from 'lucide-react-native/icons/video';

import { IconCircle } from '../../components/IconCircle';
import { getFileCategory } from './fileTypes';

const APPEARANCES = {
  pdf: { icon: FileText, tone: 'danger' },
  document: { icon: FileText, tone: 'accentSoft' },
  spreadsheet: { icon: FileSpreadsheet, tone: 'success' },
  presentation: { icon: Presentation, tone: 'warning' },
  image: { icon: Image, tone: 'accentSoft' },
  video: { icon: Video, tone: 'inverse' },
  audio: { icon: Music, tone: 'accentSoft' },
  archive: { icon: FileArchive, tone: 'neutral' },
  other: { icon: File, tone: 'neutral' },
};

export function FileIcon({ mime, size }) {
  return <IconCircle {...APPEARANCES[getFileCategory(mime)]} size={size} />;
}
