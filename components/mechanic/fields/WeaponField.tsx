import { useEditMechanic, type MechanicProps } from '../useEditMechanic';
import { ItemField } from './ItemField';

export function WeaponField({ mechanic }: MechanicProps<'fireSword' | 'cursedBlade'>) {
    const { setFields } = useEditMechanic(mechanic);

    return (
        <ItemField
            name="item"
            subtitleId="mechanic.weapon"
            item={mechanic.item}
            onChange={(item) => setFields({ item })}
        />
    );
}
