import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { PAGE_MARGIN_PT } from '@/utils/shopReport/styles';

const A4_SIZE_PT = { width: 595, height: 842 };

// iOS takes the margins from this option, and Android from the document's @page rule.
const MARGINS_PT = {
  top: PAGE_MARGIN_PT,
  right: PAGE_MARGIN_PT,
  bottom: PAGE_MARGIN_PT,
  left: PAGE_MARGIN_PT,
};

export interface ReportExporter {
  /** Offers the document to the rider as a file. `baseName` has no extension. */
  exportReport(html: string, baseName: string): Promise<void>;
}

export const deviceReportExporter: ReportExporter = {
  async exportReport(html, baseName) {
    const { uri } = await printToFileAsync({ html, ...A4_SIZE_PT, margins: MARGINS_PT });
    // The share sheet shows the file's name, and expo-print's is a UUID.
    const reportFile = new File(Paths.cache, `${baseName}.pdf`);
    await new File(uri).move(reportFile, { overwrite: true });
    await shareAsync(reportFile.uri, {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
      dialogTitle: 'Share the shop report',
    });
  },
};
