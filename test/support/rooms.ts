export const group = (page, name) => page.getByRole("group", { name });
export const tick = (page, name) => page.getByRole("checkbox", { name });
export const radio = (page, name) => page.getByRole("radio", { name });
export const openRoom = (open, { ministry, eventId, hall }) =>
  open(ministry.adminEmail, `/events/${eventId}/rooms/${hall.id}`);
