import Toast from 'react-native-toast-message';
import type { ReportExporter } from '@/services/reportExporter';

/** expo-print writes no file in a browser, so the preview downloads the document itself. */
export const browserReportExporter: ReportExporter = {
  async exportReport(html, baseName) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([html], { type: 'text/html' }));
    link.download = `${baseName}.html`;
    link.click();
    Toast.show({ type: 'info', text1: 'On a phone, this shares a PDF.' });
  },
};
