import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { EditorScreen } from '@app/components/EditorScreen';
import { GroupedRow } from '@app/components/GroupedRow';
import { GroupedSection } from '@app/components/GroupedSection';
import { PhotoImage } from '@app/components/PhotoImage';
import { TextField } from '@app/components/TextField';
import { PhotoImporterStatus } from '@app/features/photos/components/PhotoImporterStatus';
import { usePhotoImporter } from '@app/features/photos/hooks/usePhotoImporter';
import { listPhotoSourceActions } from '@app/features/photos/photoSourceActions';
import { LOGO_RESIZE_OPTIONS } from '@app/features/photos/resizeOptions';
import { useActionMenu } from '@app/hooks/useActionMenu';
import { useEditor } from '@app/hooks/useEditor';
import { useAppSelector } from '@app/redux/hooks';
import { selectSettings } from '@app/redux/selectors';
import { getDraftPhotoPath, getPhotoPath } from '@app/services/paths';
import { useServices } from '@app/services/ServicesContext';
import { PALETTES, RADII } from '@app/theme/tokens';
import { updateSettings } from '@data/settings';

export function BusinessEditorScreen(): ReactElement {
  const { files } = useServices();
  const showMenu = useActionMenu();
  const settings = useAppSelector(selectSettings);
  const [storedLogoUri] = useState(settings.logoUri);
  const editor = useEditor(() => ({
    businessName: settings.businessName,
    logoUri: settings.logoUri,
  }));
  const importer = usePhotoImporter({
    maxCount: 1,
    resizeOptions: LOGO_RESIZE_OPTIONS,
    onImport: photo => editor.setValues({ logoUri: photo.fileUri }),
  });
  const { businessName, logoUri } = editor.values;
  const getLogoPath =
    logoUri === storedLogoUri ? getPhotoPath : getDraftPhotoPath;

  function showLogoMenu(): void {
    showMenu({
      title: 'Logo',
      actions: [
        ...listPhotoSourceActions(importer),
        logoUri !== undefined && {
          label: 'Remove logo',
          isDestructive: true,
          onSelect: () => editor.setValues({ logoUri: undefined }),
        },
      ],
    });
  }

  return (
    <EditorScreen
      title="Your business"
      isSaveDisabled={importer.isBusy}
      onSave={() => editor.submitRule(updateSettings, editor.values)}
    >
      <GroupedSection footer="Your name and logo appear at the top of every PDF.">
        <TextField
          label="Business name"
          placeholder="As customers know it"
          autoCapitalize="words"
          returnKeyType="done"
          value={businessName}
          error={editor.getError('businessName')}
          onChangeText={text => editor.setValues({ businessName: text })}
        />
        <GroupedRow
          title={logoUri ? 'Change logo' : 'Add logo'}
          titleColor="accent"
          hasChevron={false}
          leading={
            <PhotoImage
              path={logoUri && getLogoPath(files, logoUri)}
              placeholderIcon="image-plus-outline"
              iconSize={32}
              contentFit="contain"
              style={[styles.logo, logoUri !== undefined && styles.paper]}
            />
          }
          onPress={showLogoMenu}
        />
      </GroupedSection>
      <PhotoImporterStatus importer={importer} />
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  logo: { width: 80, height: 80, borderRadius: RADII.control },
  // A transparent logo is shown as it prints, also in dark mode.
  paper: { backgroundColor: PALETTES.light.surface },
});
