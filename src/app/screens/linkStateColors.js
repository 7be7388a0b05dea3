/** The theme colour that stands for each link state. */
export const COLOR_BY_LINK_STATE = {
    idle: 'textSecondary',
    connecting: 'accent',
    connected: 'success',
    stale: 'warning',
    lost: 'danger',
    noNetwork: 'danger',
    permissionDenied: 'danger',
};
