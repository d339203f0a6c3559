export function* checkLangFile(addon) {
    for (const { path, content } of addon.listFiles('RP/texts/en_US.lang')) {
        const seenKeys = new Set();
        for (const line of content.split('\n').filter(Boolean)) {
            if (!/^[\w.:]+=.+$/.test(line)) yield `${path}: line must be key=value, got ${JSON.stringify(line)}`;
            const [key] = line.split('=');
            if (seenKeys.has(key)) yield `${path}: duplicate .lang key ${key}`;
            seenKeys.add(key);
        }
        if (!addon.getContent('RP/texts/languages.json')?.includes('en_US')) {
            yield `${path}: texts/languages.json must list en_US`;
        }
    }
}
