/** Every color, size, effect and special glyph of the protocol. */
export const DISPLAY_TEST_PAGE = `
|DISPLAY TEST|
WHITE {g:GREEN} {c:CYAN} {m:MAGENTA}
WHITE {g:GREEN} {c:CYAN} {m:MAGENTA}
{a:AMBER} {r:RED} {y:YELLOW} {ai:ON OFF}
{a:AMBER} {r:RED} {y:YELLOW} {gi:ON OFF}
{u:UNDERLINE} {f:FLASH} {cuf:BOTH}
{u:UNDERLINE} {f:FLASH} {cuf:BOTH}
☐ ° ← → ↑ ↓ Δ ⬡ ◀ ▶
☐ ° ← → ↑ ↓ Δ ⬡ ◀ ▶
ABCDEFGHIJKLMNOPQRSTUVWX
ABCDEFGHIJKLMNOPQRSTUVWX
YZ0123456789./+-*%()[]:#
<MENU|YZ0123456789./+-`;
