import { FileMusic, FileSpreadsheet, FileText, Headphones } from 'lucide-react';

export const FILE_ICONS = { chart: FileMusic, sheet: FileSpreadsheet, pdf: FileText, mp3: Headphones };
