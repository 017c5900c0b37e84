export { NoteScreen as default } from "@/features/kitchen/note-screen";
