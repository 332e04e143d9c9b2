import { printAsync } from 'expo-print';

export async function openPrintDialog(html: string): Promise<void> {
  try {
    await printAsync({ html });
  } catch (error) {
    // iOS reports a dialog that the user closed as an error.
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}
