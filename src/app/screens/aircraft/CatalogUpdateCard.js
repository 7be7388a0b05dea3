import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Card, StatusMessage, Text} from 'app/components';
import {useCatalog} from 'app/stores/hooks';

const FAILED_OUTCOMES = ['offline', 'serverError'];

/** The button that asks the catalog server for new aircraft, and its result. */
export function CatalogUpdateCard() {
    const {t} = useTranslation();
    const checkForUpdates = useCatalog((state) => state.checkForUpdates);
    const [isChecking, setIsChecking] = useState(false);
    const [result, setResult] = useState(null);

    async function runCheck() {
        setIsChecking(true);
        setResult(null);
        setResult(await checkForUpdates());
        setIsChecking(false);
    }

    return (
        <Card>
            <Text variant="caption" color="textSecondary">
                {t('aircraft.updateHint')}
            </Text>
            <Button variant="secondary" label={t(isChecking ? 'aircraft.checking' : 'aircraft.checkForUpdates')} isBusy={isChecking} onPress={runCheck} />
            {result && (
                <StatusMessage
                    tone={FAILED_OUTCOMES.includes(result.outcome) ? 'danger' : 'success'}
                    text={t(`aircraft.outcomes.${result.outcome}`, {count: result.addedCount})}
                />
            )}
        </Card>
    );
}
