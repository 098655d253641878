export { EmergencyContact } from "./detail/home-details";
export { ArchivedNotice, BarredNotice } from "./detail/notices";
export { CareSheet } from "./forms/care-sheet";
export { PersonSheet } from "./forms/person-sheet";
export { PhotoButton, RecordPhotoSheet } from "./photos/photo-button";
export { RemovalSheet } from "./removal/removal-sheet";
export { ReviewPrompt } from "./review-prompt";
