import {Icon} from './Icon';
import {ListRow} from './ListRow';

/** One choice of a list, with a check mark when selected. */
export function OptionRow({isSelected, ...rowProps}) {
    return <ListRow role="radio" aria-checked={isSelected} trailing={isSelected && <Icon name="check" color="accent" />} {...rowProps} />;
}
