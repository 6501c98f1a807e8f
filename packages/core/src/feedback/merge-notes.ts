/** Returns a note with the text of both, or null if both are empty. */
export function mergeNotes(note: string, otherNote: string): string | null {
  if (note.includes(otherNote)) return note || null;
  return otherNote.includes(note) ? otherNote : `${note}\n${otherNote}`;
}
