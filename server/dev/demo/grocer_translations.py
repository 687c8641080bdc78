"""Model-labelled names for the demo grocer. A few items lack them, to show the fallback to English."""

from awning.features.catalog import categories, items
from awning.features.catalog.schemas import ItemUpdate
from awning.features.stores import service as stores
from dev.demo.stores import DemoStore

LANGS = ("hi", "ar", "de")
TRANSLATIONS = {
    "Fruit & veg": ("फल और सब्ज़ियाँ", "فواكه وخضار", "Obst & Gemüse"),
    "Bakery": ("बेकरी", "مخبوزات", "Backwaren"),
    "Dairy": ("डेयरी", "ألبان", "Milchprodukte"),
    "Pantry": ("किराना", "مؤن", "Vorrat"),
    "Treats": ("स्नैक्स", "حلويات", "Snacks"),
    "Drinks": ("पेय", "مشروبات", "Getränke"),
    "Slicing": ("स्लाइस", "التقطيع", "Schnitt"),
    "Whole": ("साबुत", "كامل", "Am Stück"),
    "Sliced": ("कटी हुई", "شرائح", "Geschnitten"),
    "Ripe avocados": ("पके एवोकाडो", "أفوكادو ناضج", "Reife Avocados"),
    "Strawberries": ("स्ट्रॉबेरी", "فراولة", "Erdbeeren"),
    "Alphonso mango": ("हापुस आम", "مانجو ألفونسو", "Alphonso-Mango"),
    "Broccoli": ("ब्रोकली", "بروكلي", "Brokkoli"),
    "Carrots": ("गाजर", "جزر", "Karotten"),
    "Vine tomatoes": ("बेल वाले टमाटर", "طماطم عنقودية", "Rispentomaten"),
    "Gala apples": ("गाला सेब", "تفاح غالا", "Gala-Äpfel"),
    "Bananas": ("केले", "موز", "Bananen"),
    "Blueberries": ("ब्लूबेरी", "توت أزرق", "Heidelbeeren"),
    "Unwaxed lemons": ("बिना मोम के नींबू", "ليمون غير مشمّع", "Ungewachste Zitronen"),
    "Red grapes": ("लाल अंगूर", "عنب أحمر", "Rote Trauben"),
    "Clementines": ("छोटे संतरे", "كلمنتين", "Clementinen"),
    "Green peppers": ("हरी शिमला मिर्च", "فلفل أخضر", "Grüne Paprika"),
    "Cucumber": ("खीरा", "خيار", "Gurke"),
    "Onions": ("प्याज़", "بصل", "Zwiebeln"),
    "Maris Piper potatoes": ("मैरिस पाइपर आलू", "بطاطس ماريس بايبر", "Maris-Piper-Kartoffeln"),
    "Garlic": ("लहसुन", "ثوم", "Knoblauch"),
    "Butter croissants": ("बटर क्रोसाँ", "كرواسون بالزبدة", "Buttercroissants"),
    "Sourdough loaf": ("सावरडो ब्रेड", "خبز العجين المخمّر", "Sauerteigbrot"),
    "Baguette": ("बैगेट", "باغيت", "Baguette"),
    "Bagels": ("बेगल", "بيغل", "Bagels"),
    "Salted pretzel": ("", "بريتزل مملّح", "Laugenbrezel"),
    "Apple pie": ("एप्पल पाई", "فطيرة التفاح", "Apfelkuchen"),
    "Mature cheddar": ("चेडर चीज़", "جبن شيدر معتّق", "Gereifter Cheddar"),
    "Whole milk": ("फुल क्रीम दूध", "حليب كامل الدسم", "Vollmilch"),
    "Free-range eggs": ("देसी अंडे", "بيض بلدي", "Freilandeier"),
    "Salted butter": ("नमकीन मक्खन", "زبدة مملّحة", "Gesalzene Butter"),
    "London honey": ("लंदन का शहद", "عسل لندن", "Londoner Honig"),
    "Basmati rice": ("बासमती चावल", "أرز بسمتي", "Basmatireis"),
    "Spaghetti": ("स्पेगेटी", "سباغيتي", "Spaghetti"),
    "Nocellara olives": ("", "", "Nocellara-Oliven"),
    "Chopped tomatoes": ("कटे टमाटर", "طماطم مقطّعة", "Gehackte Tomaten"),
    "Sea salt flakes": ("समुद्री नमक", "رقائق ملح البحر", "Meersalzflocken"),
    "Dark chocolate": ("डार्क चॉकलेट", "شوكولاتة داكنة", "Dunkle Schokolade"),
    "Chocolate chip cookies": ("चॉकलेट चिप कुकीज़", "كوكيز بالشوكولاتة", "Schokoladenkekse"),
    "Iced doughnut": ("आइसिंग वाला डोनट", "دونات بالشوكولاتة", "Glasierter Donut"),
    "Vanilla ice cream": ("वनीला आइसक्रीम", "آيس كريم بالفانيليا", "Vanilleeis"),
    "Sweet and salty popcorn": ("", "فشار حلو ومالح", "Popcorn süß-salzig"),
    "Roasted peanuts": ("भुनी मूँगफली", "فول سوداني محمّص", "Geröstete Erdnüsse"),
    "Cloudy apple juice": ("सेब का रस", "عصير تفاح طبيعي", "Naturtrüber Apfelsaft"),
    "House blend coffee": ("हाउस ब्लेंड कॉफ़ी", "قهوة بخلطتنا الخاصة", "Kaffee-Hausmischung"),
    "Green tea": ("ग्रीन टी", "شاي أخضر", "Grüner Tee"),
    "Coconut water": ("नारियल पानी", "ماء جوز الهند", "Kokoswasser"),
    "Baked fresh this morning": ("आज सुबह ताज़ा बेक किया", "طازج من فرن الصباح", "Heute früh frisch gebacken"),
    "Mango season is\N{NO-BREAK SPACE}here": ("आम का मौसम आ गया", "بدأ موسم المانجو", "Die Mangosaison ist da"),
}


def translate_names(names: dict[str, str]) -> dict[str, str]:
    translations = zip(LANGS, TRANSLATIONS.get(names["en"], ()), strict=False)
    return names | {lang: name for lang, name in translations if name}


def add_translations(demo: DemoStore) -> None:
    with demo.services.database.begin_system_transaction() as session:
        store = stores.get_store(session, demo.store.id)
        store.langs = [store.default_lang, *LANGS]
        for category in categories.list_categories(session, store.id):
            category.names = translate_names(category.names)
        for item in demo.items:
            session.add(item)
            body = ItemUpdate(names=translate_names(item.names), option_groups=item.option_groups)
            for group in body.option_groups:
                group.names = translate_names(group.names)
                for option in group.options:
                    option.names = translate_names(option.names)
            items.update_item(store, item, body)
