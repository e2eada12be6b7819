import type { CalendarService } from '@/services/device/calendar';
import type { FileSharingService } from '@/services/device/file-sharing';

function downloadFile(name: string, content: Blob): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(content);
  link.download = name;
  link.click();
}

export const browserFileSharing: FileSharingService = {
  async shareFile({ name, mimeType, bytes }) {
    downloadFile(name, new Blob([bytes], { type: mimeType }));
  },
};

export const browserCalendar: CalendarService = {
  async addEvent(event) {
    downloadFile('calendar-event.json', new Blob([JSON.stringify(event)]));
  },
};
