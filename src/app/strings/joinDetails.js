/** Joins the details that are present with the separator of the design: `X-Plane 12 · 192.168.1.20`. */
export function joinDetails(...details) {
    return details.filter(Boolean).join(' · ');
}
