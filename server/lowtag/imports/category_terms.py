"""The vocabulary of `categories`. Terms are singular; an underscore joins the words of one term."""

from lowtag.catalog.models import Category

PRODUCT_TERMS = {
    Category.LAPTOPS: """
        laptop macbook chromebook ultrabook netbook notebook_pc notebook_computer thinkpad ideapad
        zenbook vivobook elitebook probook pixelbook surface_book galaxy_book mobile_workstation
        elitebook_folio travelmate gaming_notebook
        """,
    Category.TABLETS: """
        tablet ipad galaxy_tab surface_pro surface_go kindle_fire fire_hd tablet_computer tablet_pc
        """,
    Category.TVS: "tv hdtv uhdtv television theater_display",
    Category.SMARTPHONES: """
        smartphone smart_phone cell_phone cellphone mobile_phone iphone unlocked_phone
        android_phone prepaid_phone 5g_phone galaxy_s galaxy_z google_pixel moto_g oneplus
        """,
    Category.APPAREL: """
        apparel clothing activewear outerwear sleepwear swimwear shirt tee hoodie sweatshirt
        sweater cardigan jacket coat parka pullover vest blazer jeans pant sweatpant trouser
        legging jogger chino shorts skirt dress blouse polo tank_top sock underwear bra pajama
        swimsuit beanie hat scarf jersey
        """,
    Category.SHOES: "shoe footwear sneaker boot sandal loafer slipper heel clog moccasin cleat",
    Category.HOME: """
        appliance houseware household kitchen furniture decor bedding cookware bakeware dinnerware
        refrigerator fridge freezer dishwasher microwave oven cooktop stove hood
        washer dryer vacuum mop blender mixer toaster kettle juicer grill griddle
        fryer cooker food_processor coffee_maker coffeemaker espresso waffle_maker
        ice_maker wine_cooler skillet saucepan knife air_conditioner air_purifier
        humidifier dehumidifier heater tower_fan ceiling_fan thermostat doorbell light_bulb
        sofa couch recliner chair stool bookcase dresser
        nightstand coffee_table dining_table desk tv_stand mattress pillow comforter duvet blanket
        sheet_set towel rug curtain sewing_machine steam_iron tv_console tv_cabinet
        tv_bench cabinet shelf lamp vacuum_cleaner k_cup pan pot brewer
        coffee steamer fire_pit fireplace smoker mug tumbler coat_rack clothing_rack gas_range
        electric_range convection_range induction_range fuel_range
        """,
    # Products outside the categories, and terms that contain another category's term.
    Category.OTHER: """
        headphone earbud earphone headset speaker soundbar sound_bar subwoofer receiver amplifier
        microphone camera camcorder webcam lens flash projector monitor desktop printer scanner
        router modem keyboard mouse memory ram ssd drive card battery player antenna tuner remote
        controller game software watch smartwatch guitar toy figure book dvd pen fan cooler hub
        light screen display module lock switch kit pad tray power_bank power_supply
        apple_tv fire_tv_stick tv_stick tv_box streaming graphics_tablet graphic_tablet
        drawing_tablet pen_tablet hair_dryer pressure_washer hot_shoe quick_shoe file_jacket
        project_jacket hi_hat tv_show converter booster system tripod sodimm transmitter
        extender gimbal stabilizer xbox playstation nintendo pan_tilt
        replacement_lamp projector_lamp lens_hood lens_jacket kindle_jacket desk_mount tv_out
        """,
}

ACCESSORY_TERMS = """
    accessory case cover sleeve skin shell folio bag backpack briefcase tote messenger pouch
    holster wallet armband protector shield charger adapter cable cord dock docking mount bracket
    stand holder cradle stylus replacement warranty protection_plan gift_card cartridge
    cooling_pad privacy_filter cleaner cleaning cart riser mat film kickstand portfolio
    padfolio handbag duffel attache bumper faceplate strap clip grip installation
    sling purse folder envelope manila transfer
    """
"""A title with one of these names something for a device, wherever the device's term is."""

NEUTRAL_TERMS = """
    long_sleeve short_sleeve half_sleeve cap_sleeve cable_knit dual_boot operating_system
    """
"""Terms that contain another term but say nothing about the category."""

PATH_TERMS = {
    Category.LAPTOPS: "laptops notebook_computers",
    Category.SMARTPHONES: "phone",
    Category.HOME: """
        home_garden home_improvement home_goods bath garden patio dining lighting smart_home
        connected_home heating
        """,
    Category.OTHER: """
        accessory part component peripheral service audio
        video_game movie music media musical beauty health jewelry handbag car vehicle pet sporting
        networking gps wearable
        """,
}
"""Terms that name a category only in a category path."""

OFFICE_TERMS = "office telephone paper scanner"
"""Path terms that stores file under home goods, and the catalog does not."""

GOOGLE_CATEGORY_IDS = {
    "328": Category.LAPTOPS,
    "4745": Category.TABLETS,
    "404": Category.TVS,
    "267": Category.SMARTPHONES,
    "1604": Category.APPAREL,
    "187": Category.SHOES,
    "536": Category.HOME,
}
