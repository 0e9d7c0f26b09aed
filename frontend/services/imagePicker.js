import * as ImagePicker from 'expo-image-picker';

export const imagePicker = {
  /**
   * Opens the system photo picker, which grants access to the chosen photo alone.
   * Resolves to null when cancelled. `file` is the value to append to a `FormData`.
   */
  async pickImage() {
    const result = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: ['images'],
      quality: 0.8,
      // Converts HEIC, which the server does not decode, to JPEG.
      preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    if (result.canceled) return null;
    const { uri, width, height, mimeType, file } = result.assets[0];
    return { uri, width, height, file: file ?? { uri, name: 'photo', type: mimeType ?? 'image/jpeg' } };
  },
};
