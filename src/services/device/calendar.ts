interface CalendarEvent {
  title: string;
  location: string;
  notes: string;
  /** ISO 8601 instants. */
  start: string;
  end: string;
}

export interface CalendarService {
  /** Opens the system's event editor, filled in. Rejects when it needs a permission that was denied. */
  addEvent(event: CalendarEvent): Promise<void>;
}
